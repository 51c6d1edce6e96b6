import { contains, localMidnight, priceAt, sum, withinLimit } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Divider, KeyFigure, StatRow } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePriceLimit, usePrices } from '@/hooks/use-prices';

export function CurrentPriceCard({ location }: LocationProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { currency, timeZone } = location;
  const { formatPrice } = useNumberFormatters();
  const prices = usePrices(location);
  const priceLimit = usePriceLimit(location.id);

  const currentPrice = priceAt(prices, now);
  const today = { from: localMidnight(now, timeZone), to: localMidnight(now, timeZone, 1) };
  const todayValues = prices
    .filter(({ from }) => contains(today, from))
    .map(({ pricePerKwh }) => pricePerKwh);

  function renderLimitBadge() {
    if (currentPrice === null || priceLimit === null) return null;
    return withinLimit(currentPrice, priceLimit) ? (
      <Badge tone="green" icon="checkmark" label={t('chart.withinLimit')} />
    ) : (
      <Badge icon="arrow-up" label={t('prices.aboveLimit')} />
    );
  }

  return (
    <Card>
      <KeyFigure
        label={t('prices.now')}
        value={currentPrice === null ? '–' : formatPrice(currentPrice, currency)}
        unit="/kWh"
        accessory={renderLimitBadge()}
      />
      {todayValues.length > 0 && (
        <>
          <Divider />
          <StatRow
            stats={[
              {
                label: t('prices.lowest'),
                value: formatPrice(Math.min(...todayValues), currency),
                tone: 'green',
              },
              {
                label: t('prices.average'),
                value: formatPrice(sum(todayValues) / todayValues.length, currency),
              },
              {
                label: t('prices.highest'),
                value: formatPrice(Math.max(...todayValues), currency),
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}
