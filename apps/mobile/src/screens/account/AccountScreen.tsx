import type { User } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Column,
  ConfirmButton,
  ListRow,
  QueryBoundary,
  Screen,
  ScreenBody,
  Section,
  StackHeader,
  Text,
  useSheet,
} from '@/components';
import { useDeleteAccountMutation, useGetUserQuery } from '@/store/api/account-api';
import { signOut } from '@/store/api/auth-api';
import { signedOut } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';
import { NameSheet, PasswordSheet } from './account-sheets';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.title')} />}>
      <QueryBoundary query={useGetUserQuery()}>{(user) => <Account user={user} />}</QueryBoundary>
    </Screen>
  );
}

function Account({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const nameSheet = useSheet();
  const passwordSheet = useSheet();
  const [deleteAccount] = useDeleteAccountMutation();
  const name = user.displayName ?? user.email;

  return (
    <ScreenBody>
      <Column gap="sm" align="center">
        <Avatar name={name} size={72} />
        <Text variant="heading" align="center">
          {name}
        </Text>
      </Column>
      <Section>
        <ListRow
          icon="person-outline"
          title={t('account.name')}
          subtitle={user.displayName ?? t('account.notSet')}
          onPress={nameSheet.open}
        />
        <ListRow
          icon="mail-outline"
          tone="blue"
          title={t('auth.email')}
          subtitle={user.email}
          trailing={
            user.emailProved ? (
              <Badge tone="green" label={t('account.confirmed')} />
            ) : (
              <Badge tone="amber" label={t('account.confirm')} />
            )
          }
          onPress={user.emailProved ? undefined : () => navigation.navigate('EmailProof')}
        />
        <ListRow
          icon="key-outline"
          tone="amber"
          title={t('auth.password')}
          subtitle={t(user.hasPassword ? 'account.changePassword' : 'account.notSet')}
          onPress={passwordSheet.open}
        />
      </Section>
      <Button
        variant="tinted"
        tone="neutral"
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => dispatch(signOut())}
      />
      <ConfirmButton
        label={t('account.delete')}
        title={t('account.deleteTitle')}
        text={t('account.deleteText')}
        onConfirm={() =>
          deleteAccount()
            .unwrap()
            .then(() => dispatch(signedOut()))
        }
      />
      <NameSheet sheet={nameSheet} user={user} />
      <PasswordSheet sheet={passwordSheet} user={user} />
    </ScreenBody>
  );
}
