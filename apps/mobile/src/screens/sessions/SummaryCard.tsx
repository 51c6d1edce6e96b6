import type { MonthTotal } from '@lowtide/contract';
import { addAmounts } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { Card, KeyFigure, StatRow, Text } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { MonthBars, type MonthSelection } from './MonthBars';

function sumTotals(totals: MonthTotal[], currency: string) {
  const months = totals.filter((total) => total.currency === currency);
  const sumField = (field: 'sessions' | 'energyKwh' | 'cost' | 'savings') =>
    addAmounts(months.map((total) => total[field]));
  return {
    months,
    sessions: sumField('sessions'),
    energyKwh: sumField('energyKwh'),
    cost: sumField('cost'),
    savings: sumField('savings'),
  };
}

/** Leads with the currency of the newest month. Amounts in other currencies are never added to it. */
export function SummaryCard({
  location,
  totals,
  ...selection
}: LocationProps & MonthSelection & { totals: MonthTotal[] }) {
  const { t } = useTranslation();
  const { formatMoney, formatKwh, formatPrice } = useNumberFormatters();
  const [currency = location.currency, ...otherCurrencies] = new Set(
    totals.map((total) => total.currency),
  );
  const { months, sessions, energyKwh, cost, savings } = sumTotals(totals, currency);

  return (
    <Card>
      <KeyFigure
        label={t('sessions.totalSaved')}
        value={formatMoney(savings, currency)}
        tone="green"
        accessory={
          <Text variant="caption" tone="neutral">
            {t('sessions.count', { count: sessions })}
          </Text>
        }
      />
      {otherCurrencies.map((other) => (
        <Text key={other} tone="neutral">
          {t('sessions.alsoSaved', {
            amount: formatMoney(sumTotals(totals, other).savings, other),
          })}
        </Text>
      ))}
      <StatRow
        stats={[
          { label: t('sessions.charged'), value: formatKwh(energyKwh) },
          { label: t('sessions.paid'), value: formatMoney(cost, currency) },
          {
            label: t('sessions.averagePerKwh'),
            value: energyKwh > 0 ? formatPrice(cost / energyKwh, currency) : '–',
          },
        ]}
      />
      {months.length > 1 && (
        <MonthBars totals={months} timeZone={location.timeZone} {...selection} />
      )}
    </Card>
  );
}
