import type { User } from '@lowtide/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  QueryBoundary,
  Screen,
  ScreenBody,
  StackHeader,
} from '@/components';
import { CodeForm } from '@/components/domain/CodeForm';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/navigation/routes';
import { useGetUserQuery, useProveEmailMutation } from '@/store/api/account-api';
import { useRequestCodeMutation } from '@/store/api/auth-api';
import { promptClosed } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';

export function EmailProofScreen({ navigation }: ScreenProps<'EmailProof'>) {
  return <EmailProof onProved={() => navigation.goBack()} />;
}

/** Shown after a password sign-in when an invitation is waiting for the address to be proved. */
export function EmailProofPromptScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closePrompt = () => dispatch(promptClosed('emailProof'));

  function openSharedHome() {
    dispatch(promptClosed('setup'));
    closePrompt();
  }

  return (
    <EmailProof
      onProved={openSharedHome}
      headerAction={<Button variant="plain" label={t('common.skip')} onPress={closePrompt} />}
    />
  );
}

function EmailProof({
  onProved,
  headerAction,
}: {
  onProved: () => void;
  headerAction?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('auth.email')} action={headerAction} />}>
      <QueryBoundary query={useGetUserQuery()}>
        {(user) => <ProofSteps user={user} onProved={onProved} />}
      </QueryBoundary>
    </Screen>
  );
}

function ProofSteps({
  user: { email, invitationWaiting },
  onProved,
}: {
  user: User;
  onProved: () => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestCode, { isSuccess, isLoading, error }] = useRequestCodeMutation();
  const [proveEmail] = useProveEmailMutation();

  if (isSuccess)
    return (
      <CodeForm email={email} onSubmit={(input) => proveEmail(input).unwrap().then(onProved)} />
    );
  return (
    <ScreenBody
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('auth.mailCode')}
            isLoading={isLoading}
            onPress={() => void requestCode({ email, language })}
          />
        </>
      }
    >
      <EmptyState
        icon="mail-unread-outline"
        tone="blue"
        title={t(invitationWaiting ? 'account.invitedHeadline' : 'account.proofHeadline')}
        text={t('account.proofText', { email })}
      />
    </ScreenBody>
  );
}
