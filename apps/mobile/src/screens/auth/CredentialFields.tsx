import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import type { SchemaForm } from '@/hooks/use-schema-form';

export function CredentialFields<Values extends { email: string; password: string }>({
  form,
  isNewPassword,
}: {
  form: SchemaForm<Values>;
  isNewPassword?: boolean;
}) {
  const { t } = useTranslation();
  const passwordName = 'password' as Path<Values>;
  return (
    <>
      <TextField
        control={form.control}
        name={'email' as Path<Values>}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        kind="email"
        icon="mail-outline"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(passwordName)}
      />
      <TextField
        control={form.control}
        name={passwordName}
        label={t('auth.password')}
        hint={isNewPassword ? t('auth.passwordHint') : undefined}
        kind={isNewPassword ? 'newPassword' : 'password'}
        icon="lock-closed-outline"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
