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
  const { formatMoney, formatKwh } = useNumberFormatters();
  const [currency = location.currency, ...otherCurrencies] = new Set(
    totals.map((total) => total.currency),
  );
  const { sessions, energyKwh, cost, savings } = sumTotals(totals, currency);
  // `cost` is rounded to cents, so each further decimal of the average needs ten times the energy.
  const priceDigits = Math.min(4, 2 + Math.floor(Math.log10(energyKwh)));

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
            value: energyKwh >= 1 ? formatMoney(cost / energyKwh, currency, priceDigits) : '–',
          },
        ]}
      />
      <MonthBars totals={totals} timeZone={location.timeZone} {...selection} />
    </Card>
  );
}
