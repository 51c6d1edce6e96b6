import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryBoundary, Screen, ScreenBody, StackHeader } from '@/components';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useDateFormatters } from '@/hooks/use-formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { useGetSessionQuery } from '@/store/api/sessions-api';
import { useIsOnline } from '@/store/hooks';
import { Facts } from './Facts';
import { Receipt } from './Receipt';
import { SavingsHero } from './SavingsHero';
import { SessionChart } from './SessionChart';
import { describeStopReason } from './stop-reason';

export function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const query = useGetSessionQuery(route.params.id);
  const { refetch } = query;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);

  const { data: locations = [] } = useGetLocationsQuery();
  const locationId = query.data?.locationId;
  useCloseWhenDeleted(locationId !== undefined && !locations.some(({ id }) => id === locationId));

  const { formatDate } = useDateFormatters(query.data?.timeZone ?? 'UTC');
  return (
    <Screen
      header={
        <StackHeader
          title={t('session.title')}
          subtitle={query.data && formatDate(query.data.startedAt, 'EEE d MMMM yyyy')}
        />
      }
    >
      <QueryBoundary query={query} skeletonHeights={[260, 280, 160]}>
        {(session) => (
          <ScreenBody>
            {session.status === 'failed' && (
              <Notice
                tone="red"
                text={t('session.failedNotice', { reason: describeStopReason(t, session) })}
              />
            )}
            {session.incomplete && <Notice tone="amber" text={t('session.incompleteNotice')} />}
            <SavingsHero session={session} />
            <SessionChart session={session} />
            <Receipt session={session} />
            <Facts session={session} />
          </ScreenBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
