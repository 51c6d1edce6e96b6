import { PasswordInput, UserPatch, type User } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { FormSheet, Text, TextField, type SheetState } from '@/components';
import { useSetPasswordMutation, useUpdateUserMutation } from '@/store/api/account-api';

interface AccountSheetProps {
  sheet: SheetState;
  user: User;
}

export function NameSheet({ sheet, user }: AccountSheetProps) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  return (
    <FormSheet
      sheet={sheet}
      title={t('account.changeName')}
      schema={UserPatch}
      defaultValues={{ displayName: user.displayName ?? '' }}
      onSubmit={(patch) => updateUser(patch).unwrap()}
    >
      {({ control, submitForm }) => (
        <TextField
          control={control}
          name="displayName"
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="name"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}

export function PasswordSheet({ sheet, user }: AccountSheetProps) {
  const { t } = useTranslation();
  const [setPassword] = useSetPasswordMutation();
  return (
    <FormSheet
      sheet={sheet}
      title={t(user.hasPassword ? 'account.changePassword' : 'account.setPassword')}
      schema={PasswordInput}
      defaultValues={{ currentPassword: '', password: '' }}
      onSubmit={(passwords) => setPassword(passwords).unwrap()}
    >
      {({ control, submitForm }) => (
        <>
          <Text tone="neutral">{t('account.passwordText')}</Text>
          {user.hasPassword && (
            <TextField
              control={control}
              name="currentPassword"
              label={t('account.currentPassword')}
              kind="password"
            />
          )}
          <TextField
            control={control}
            name="password"
            label={t('account.newPassword')}
            hint={t('auth.passwordHint')}
            kind="newPassword"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
