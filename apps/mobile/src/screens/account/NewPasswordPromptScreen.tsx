import { PasswordInput } from '@lowtide/contract';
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
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useGetUserQuery, useSetPasswordMutation } from '@/store/api/account-api';
import { promptClosed } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';

/** Shown after a code sign-in for a forgotten password, or one that revoked the password. */
export function NewPasswordPromptScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: user } = useGetUserQuery();
  const [setPassword] = useSetPasswordMutation();
  const closePrompt = () => dispatch(promptClosed('newPassword'));
  const form = useSchemaForm({
    schema: PasswordInput,
    defaultValues: { password: '' },
    onSubmit: (input) => setPassword(input).unwrap().then(closePrompt),
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t('auth.password')}
          action={<Button variant="plain" label={t('common.skip')} onPress={closePrompt} />}
        />
      }
    >
      <ScreenBody gap="lg" footer={<SubmitButton form={form} label={t('common.save')} />}>
        <Intro
          title={t('account.resetHeadline')}
          text={t(user?.hasPassword === false ? 'account.revokedText' : 'account.resetText')}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint')}
          kind="newPassword"
          icon="lock-closed-outline"
          onSubmitEditing={form.submitForm}
        />
      </ScreenBody>
    </Screen>
  );
}
