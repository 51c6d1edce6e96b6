import type { Session } from '@lowtide/contract';
import { DAY } from '@lowtide/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text, Touchable } from '@/components';
import { SessionBadge } from '@/components/domain/badges';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { createStyles, radii, spacing } from '@/theme';

interface SessionRowProps {
  session: Session;
  /** The rows of one month are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const SessionRow = memo(function SessionRow({ session, isFirst, isLast }: SessionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMoney, formatKwh } = useNumberFormatters();
  const { formatDate, formatTime } = useDateFormatters(session.timeZone);
  const { id, startedAt, endedAt, connectorNo, currency, savings } = session;
  const isActive = session.status === 'active';

  function formatEnd() {
    if (!endedAt) return t('time.now');
    const isWithinDay = Date.parse(endedAt) - Date.parse(startedAt) < DAY;
    return isWithinDay
      ? formatTime(endedAt)
      : `${formatDate(endedAt, 'EEE')} ${formatTime(endedAt)}`;
  }
  const timeRange = `${formatTime(startedAt)}–${formatEnd()}`;

  return (
    <Touchable
      testID="session-row"
      onPress={() => navigation.navigate('Session', { id })}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <Column align="center" style={[styles.day, isActive && styles.activeDay]}>
        <Text variant="label" tone={isActive ? 'blue' : undefined}>
          {formatDate(startedAt, 'd')}
        </Text>
        <Text variant="caption" tone={isActive ? 'blue' : 'neutral'}>
          {formatDate(startedAt, 'EEE')}
        </Text>
      </Column>
      <Column grow>
        <Row>
          <Row grow>
            <Text variant="label" numberOfLines={1}>
              {session.carName ?? session.chargerName}
            </Text>
            <SessionBadge session={session} />
          </Row>
          <Text variant="label">{formatMoney(session.cost, currency)}</Text>
        </Row>
        <Row align="flex-start">
          <Text variant="caption" tone="neutral" grow>
            {timeRange} · {formatKwh(session.energyKwh)} ·{' '}
            {t('connector.shortName', { connectorNo })}
          </Text>
          <Text
            variant="tag"
            tone={savings > 0 ? 'green' : 'neutral'}
            aria-label={t('sessions.savedAmount', { amount: formatMoney(savings, currency) })}
          >
            ↓ {formatMoney(savings, currency)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    // FlashList ignores a height difference of one pixel, so the border takes its room from the padding.
    paddingBottom: spacing.sm - 1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  day: { minWidth: 42, paddingVertical: 3, borderRadius: radii.sm, backgroundColor: colors.inset },
  activeDay: { backgroundColor: colors.blue.tint },
}));
