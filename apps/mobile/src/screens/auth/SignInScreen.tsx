import { Email, SignInInput } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Intro,
  Row,
  Screen,
  ScreenBody,
  StackHeader,
  SubmitButton,
} from '@/components';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { ScreenProps } from '@/navigation/routes';
import { useRequestCodeMutation, useSignInMutation } from '@/store/api/auth-api';
import { signedIn } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';
import { CredentialFields } from './CredentialFields';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [signIn] = useSignInMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: SignInInput,
    defaultValues: { email: '', password: '' },
    onSubmit: async (credentials) => dispatch(signedIn(await signIn(credentials).unwrap())),
  });

  async function startCodeSignIn({ isPasswordForgotten }: { isPasswordForgotten: boolean }) {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = Email.parse(form.getValues('email'));
    const { error } = await requestCode({ email, language });
    if (!error) navigation.navigate('Code', { email, isPasswordForgotten });
  }

  return (
    <Screen header={<StackHeader title={t('auth.signIn')} />}>
      <ScreenBody gap="lg" footer={<SubmitButton form={form} label={t('auth.signIn')} />}>
        <Intro title={t('auth.signInHeadline')} text={t('auth.signInText')} />
        <CredentialFields form={form} />
        <ErrorNotice error={codeRequest.error} />
        <Button
          variant="tinted"
          icon="keypad-outline"
          label={t('auth.mailCode')}
          isLoading={codeRequest.isLoading}
          onPress={() => void startCodeSignIn({ isPasswordForgotten: false })}
        />
        <Row justify="center">
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            disabled={codeRequest.isLoading}
            onPress={() => void startCodeSignIn({ isPasswordForgotten: true })}
          />
        </Row>
      </ScreenBody>
    </Screen>
  );
}
