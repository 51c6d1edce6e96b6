import type { MonthTotal } from '@lowtide/contract';
import { sum } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, ErrorNotice, IconButton, Row, Text } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useLanguage } from '@/hooks/use-language';
import { capitalize } from '@/i18n/date-format';
import { useShareMonthCsvMutation } from '@/store/api/sessions-api';
import { useIsOffline } from '@/store/hooks';
import { createStyles, spacing } from '@/theme';

interface MonthHeaderProps extends LocationProps {
  carId: string | undefined;
  month: string;
  /** One for each currency that the month has sessions in. */
  totals: MonthTotal[];
}

export function MonthHeader({ location, carId, month, totals }: MonthHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { formatAmounts, formatKwh } = useNumberFormatters();
  const { formatMonth } = useDateFormatters(location.timeZone);
  const [shareCsv, { isLoading, error }] = useShareMonthCsvMutation();

  const details = [
    formatKwh(sum(totals.map(({ energyKwh }) => energyKwh))),
    formatAmounts(totals, 'cost'),
    totals.some(({ savings, netSavings }) => netSavings !== savings) &&
      t('sessions.net', { amount: formatAmounts(totals, 'netSavings') }),
    totals.some(({ incomplete }) => incomplete) && t('sessions.incomplete'),
  ];

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <Column grow accessible>
          <Row wrap gap="none" justify="space-between" align="baseline">
            <Text role="heading" variant="action">
              {capitalize(formatMonth(month))}
            </Text>
            <Text variant="label" tone="green">
              {t('sessions.savedAmount', { amount: formatAmounts(totals, 'savings') })}
            </Text>
          </Row>
          <Text variant="caption" tone="neutral">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <IconButton
          icon="share-outline"
          tone="neutral"
          label={t('sessions.export', { month: formatMonth(month) })}
          isLoading={isLoading}
          disabled={isOffline}
          onPress={() => void shareCsv({ locationId: location.id, carId, month, language })}
        />
      </Row>
      <ErrorNotice error={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.page,
  },
}));
