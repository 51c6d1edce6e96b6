import { PasswordInput, UserPatch, type User } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, Text, TextField, type SheetState } from '@/components';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSetPasswordMutation, useUpdateUserMutation } from '@/store/api/account-api';

interface AccountSheetProps {
  sheet: SheetState;
  user: User;
}

export function NameSheet({ sheet, user }: AccountSheetProps) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const form = useSchemaForm({
    schema: UserPatch,
    defaultValues: { displayName: user.displayName ?? '' },
    onSubmit: (patch) => updateUser(patch).unwrap().then(sheet.close),
  });
  return (
    <Sheet sheet={sheet} title={t('account.changeName')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function PasswordSheet({ sheet, user }: AccountSheetProps) {
  const { t } = useTranslation();
  const [setPassword] = useSetPasswordMutation();
  const form = useSchemaForm({
    schema: PasswordInput,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(passwords) {
      await setPassword(passwords).unwrap();
      form.resetForm();
      sheet.close();
    },
  });
  return (
    <Sheet
      sheet={sheet}
      title={t(user.hasPassword ? 'account.changePassword' : 'account.setPassword')}
    >
      <Text tone="neutral">{t('account.passwordText')}</Text>
      {user.hasPassword && (
        <TextField
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          kind="password"
        />
      )}
      <TextField
        control={form.control}
        name="password"
        label={t('account.newPassword')}
        hint={t('auth.passwordHint')}
        kind="newPassword"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
