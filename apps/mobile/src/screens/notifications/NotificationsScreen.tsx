import { AlertKind, type Alert, type User } from '@lowtide/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import {
  Badge,
  ErrorNotice,
  ListRow,
  QueryBoundary,
  Screen,
  ScreenBody,
  Section,
  StackHeader,
} from '@/components';
import { useDateFormatters } from '@/hooks/use-formatters';
import { useGetUserQuery, useUpdateUserMutation } from '@/store/api/account-api';
import { useGetAlertsQuery, useMarkAlertsReadMutation } from '@/store/api/alerts-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { useIsOffline } from '@/store/hooks';
import { brandColors, useColors } from '@/theme';

const KIND_STYLES = {
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  readyBy: { icon: 'alarm-outline', tone: 'amber' },
  offline: { icon: 'cloud-offline-outline', tone: 'blue' },
} as const;

// react-native-web takes a separate color for the enabled state.
const THUMB_COLORS = { thumbColor: brandColors.white, activeThumbColor: brandColors.white };

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { data: user } = useGetUserQuery();
  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      <QueryBoundary query={useGetAlertsQuery()}>
        {(alerts) => (
          <ScreenBody>
            {user && (
              <Section title={t('notifications.tellMe')}>
                {AlertKind.options.map((kind) => (
                  <ToggleRow key={kind} kind={kind} user={user} />
                ))}
              </Section>
            )}
            <AlertList alerts={alerts} />
          </ScreenBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ToggleRow({ kind, user }: { kind: AlertKind; user: User }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const [updateUser, { error }] = useUpdateUserMutation();
  const title = t(`notifications.${kind}.title`);
  return (
    <>
      <ListRow
        {...KIND_STYLES[kind]}
        title={title}
        subtitle={t(`notifications.${kind}.text`)}
        trailing={
          <Switch
            aria-label={title}
            value={user.notifications[kind]}
            disabled={isOffline}
            trackColor={{ true: colors.green.vivid, false: colors.neutral.vivid }}
            {...THUMB_COLORS}
            onValueChange={(isEnabled) => void updateUser({ notifications: { [kind]: isEnabled } })}
          />
        }
      />
      <ErrorNotice error={error} />
    </>
  );
}

function AlertList({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation();
  const [markAlertsRead] = useMarkAlertsReadMutation();
  // Alerts keep their "New" badge until the user leaves the screen.
  const [initiallyReadIds] = useState(
    () => new Set(alerts.filter(({ read }) => read).map(({ id }) => id)),
  );
  const hasUnread = alerts.some(({ read }) => !read);

  useEffect(() => {
    if (hasUnread) void markAlertsRead();
  }, [hasUnread, markAlertsRead]);

  return (
    <Section title={t('notifications.past')}>
      {alerts.length === 0 && (
        <ListRow
          icon="checkmark-done"
          title={t('notifications.emptyTitle')}
          subtitle={t('notifications.emptyText')}
        />
      )}
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} isNew={!initiallyReadIds.has(alert.id)} />
      ))}
    </Section>
  );
}

function AlertRow({ alert, isNew }: { alert: Alert; isNew: boolean }) {
  const { t } = useTranslation();
  const location = useGetLocationsQuery().data?.find(({ id }) => id === alert.locationId);
  const { formatDayAndTime } = useDateFormatters(location?.timeZone ?? 'UTC');
  return (
    <ListRow
      {...KIND_STYLES[alert.kind]}
      title={alert.title}
      subtitle={`${alert.text}\n${formatDayAndTime(alert.createdAt)}`}
      trailing={isNew && <Badge tone="green" label={t('notifications.new')} />}
    />
  );
}
