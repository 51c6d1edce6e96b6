import type { Membership } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  ConfirmSheet,
  ErrorNotice,
  ListRow,
  Notice,
  useSheet,
} from '@/components';
import { useRemoveMemberMutation, useResendInvitationMutation } from '@/store/api/members-api';
import { useIsOffline } from '@/store/hooks';

const BADGE_TONES = { owner: 'green', active: 'blue', pending: 'amber' } as const;

export function MemberRow({ member, canManage }: { member: Membership; canManage: boolean }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [removeMember] = useRemoveMemberMutation();
  const { displayName, invitedEmail, role, status } = member;
  const name = displayName ?? invitedEmail;
  const badge = role === 'owner' ? role : status;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} tone={BADGE_TONES[badge]} />}
        title={name}
        subtitle={displayName ? invitedEmail : undefined}
        trailing={<Badge label={t(`members.badges.${badge}`)} tone={BADGE_TONES[badge]} />}
        onPress={canManage ? sheet.open : undefined}
      />
      <ConfirmSheet
        sheet={sheet}
        title={name}
        text={t(`members.${status}.text`)}
        confirmLabel={t(`members.${status}.remove`)}
        onConfirm={() => removeMember(member).unwrap()}
      >
        {status === 'pending' && <ResendButton member={member} />}
      </ConfirmSheet>
    </>
  );
}

function ResendButton({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [resendInvitation, { isSuccess, isLoading, error }] = useResendInvitationMutation();
  if (isSuccess) return <Notice tone="green" text={t('members.resent')} />;
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="tinted"
        icon="paper-plane-outline"
        label={t('members.resend')}
        isLoading={isLoading}
        disabled={isOffline}
        onPress={() => void resendInvitation(member)}
      />
    </>
  );
}
