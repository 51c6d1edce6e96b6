import { SignUpInput } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Intro,
  Screen,
  ScreenBody,
  StackHeader,
  SubmitButton,
  TextField,
} from '@/components';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { ScreenProps } from '@/navigation/routes';
import { useSignUpMutation } from '@/store/api/auth-api';
import { signedIn } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';
import { CredentialFields } from './CredentialFields';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [signUp] = useSignUpMutation();
  const form = useSchemaForm({
    schema: SignUpInput,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async (account) =>
      dispatch(signedIn(await signUp({ ...account, language }).unwrap())),
  });

  return (
    <Screen header={<StackHeader title={t('auth.createAccount')} />}>
      <ScreenBody gap="lg" footer={<SubmitButton form={form} label={t('auth.createAccount')} />}>
        <Intro title={t('auth.signUpHeadline')} text={t('auth.signUpText')} />
        <TextField
          control={form.control}
          name="displayName"
          label={t('auth.optionalName')}
          icon="person-outline"
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <CredentialFields form={form} isNewPassword />
        <Button
          variant="plain"
          label={t('auth.haveAccount')}
          onPress={() => navigation.replace('SignIn')}
        />
      </ScreenBody>
    </Screen>
  );
}
