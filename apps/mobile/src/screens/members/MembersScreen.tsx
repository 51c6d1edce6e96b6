import { InvitationInput } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormSheet,
  Notice,
  QueryBoundary,
  ScreenBody,
  Section,
  TextField,
  useSheet,
} from '@/components';
import { LeaveLocationButton } from '@/components/domain/LeaveLocationButton';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useGetMembersQuery, useInviteMemberMutation } from '@/store/api/members-api';
import { useIsOffline } from '@/store/hooks';
import { MemberRow } from './MemberRow';

export function MembersScreen() {
  const { t } = useTranslation();
  return <LocationScreen title={t('members.title')} Content={Members} />;
}

function Members({ location }: LocationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = location.role === 'owner';
  return (
    <QueryBoundary query={useGetMembersQuery(location.id, { refetchOnMountOrArgChange: true })}>
      {(members) => (
        <ScreenBody footer={isOwner && <InviteButton locationId={location.id} />}>
          <OwnerOnlyNotice location={location} />
          <Section title={t('members.household')}>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                canManage={isOwner && member.role !== 'owner'}
              />
            ))}
          </Section>
          {isOwner ? (
            <Notice text={t('members.explanation')} />
          ) : (
            <LeaveLocationButton location={location} onLeft={() => navigation.goBack()} />
          )}
        </ScreenBody>
      )}
    </QueryBoundary>
  );
}

function InviteButton({ locationId }: { locationId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const sheet = useSheet();
  const [inviteMember] = useInviteMemberMutation();
  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('members.invite')}
        disabled={isOffline}
        onPress={sheet.open}
      />
      <FormSheet
        sheet={sheet}
        title={t('members.invite')}
        submitLabel={t('members.sendInvitation')}
        schema={InvitationInput}
        defaultValues={{ email: '' }}
        onSubmit={({ email }) => inviteMember({ locationId, email }).unwrap()}
      >
        {({ control, submitForm }) => (
          <TextField
            control={control}
            name="email"
            label={t('auth.email')}
            hint={t('members.inviteText')}
            placeholder={t('auth.emailPlaceholder')}
            kind="email"
            autoComplete="off"
            icon="mail-outline"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        )}
      </FormSheet>
    </>
  );
}
