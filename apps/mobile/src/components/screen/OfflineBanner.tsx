import { DAY, MINUTE } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { formatDuration } from '@/i18n/date-format';
import { useAppSelector, useIsOffline } from '@/store/hooks';
import { spacing } from '@/theme';
import { Notice } from '../base/Notice';

export function OfflineBanner() {
  return useIsOffline() ? <DataAgeNotice /> : null;
}

function DataAgeNotice() {
  const { t } = useTranslation();
  const syncedAt = useAppSelector(({ connection }) => connection.syncedAt);
  const now = useNow();

  function describeAge() {
    if (syncedAt === null) return t('offline.noData');
    const ageMs = now - syncedAt;
    if (ageMs < MINUTE) return t('offline.recent');
    const age =
      ageMs < DAY ? formatDuration(t, ageMs) : t('time.days', { count: Math.floor(ageMs / DAY) });
    return t('offline.aged', { age });
  }

  return (
    <View role="alert" style={styles.banner}>
      <Notice tone="amber" icon="cloud-offline-outline" text={describeAge()} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
