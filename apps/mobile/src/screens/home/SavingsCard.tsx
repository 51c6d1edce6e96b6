import { localMonth, sum } from '@lowtide/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, Section, Text } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useGetMonthTotalsQuery } from '@/store/api/sessions-api';

export function SavingsCard({ location: { id, currency, timeZone } }: LocationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmounts, formatMoney, formatKwh } = useNumberFormatters();
  const { formatMonth } = useDateFormatters(timeZone);
  const month = localMonth(useNow(), timeZone);
  const { data: totals } = useGetMonthTotalsQuery({ locationId: id });
  if (!totals) return null;

  const monthTotals = totals.filter((total) => total.month === month);
  const sessions = sum(monthTotals.map((total) => total.sessions));
  const energyKwh = sum(monthTotals.map((total) => total.energyKwh));
  return (
    <Section>
      <ListRow
        icon="wallet-outline"
        title={t('home.savedInMonth', { month: formatMonth(month, 'LLLL') })}
        subtitle={`${t('sessions.count', { count: sessions })} · ${formatKwh(energyKwh)}`}
        trailing={
          <Text variant="heading" tone="green" align="right" style={styles.amount}>
            {sessions > 0 ? formatAmounts(monthTotals, 'savings') : formatMoney(0, currency)}
          </Text>
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Sessions' })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '40%' } });
