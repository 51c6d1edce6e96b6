import type { PricePoint } from '@lowtide/contract';
import { HOUR, isPriced, isStale, localMidnight, nextPublication } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Notice, QueryBoundary, ScreenBody, Text } from '@/components';
import { PriceChart } from '@/components/charts/PriceChart';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useDateFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePriceLimit, usePrices } from '@/hooks/use-prices';
import { usePricePoints } from '@/store/api/prices-api';
import { CheapestWindow } from './CheapestWindow';
import { CurrentPriceCard } from './CurrentPriceCard';

export function PricesScreen() {
  const { t } = useTranslation();
  return <LocationScreen isTab title={t('tabs.Prices')} Content={Prices} />;
}

function Prices({ location }: LocationProps) {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={usePricePoints(location)} skeletonHeights={[160, 280, 72]}>
      {(points) => (
        <ScreenBody>
          {points.length > 0 ? (
            <PriceOverview location={location} points={points} />
          ) : (
            <EmptyState
              icon="hourglass-outline"
              title={t('prices.emptyTitle')}
              text={t('prices.emptyText', { area: location.priceArea })}
            />
          )}
        </ScreenBody>
      )}
    </QueryBoundary>
  );
}

function PriceOverview({ location, points }: LocationProps & { points: PricePoint[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone, priceArea } = location;
  const { formatRelativeTime, formatTime } = useDateFormatters(timeZone);
  const prices = usePrices(location);
  const priceLimit = usePriceLimit(location.id);

  const fetchedAt = Math.max(...points.map((point) => Date.parse(point.fetchedAt)));
  const tomorrow = localMidnight(now, timeZone, 1);
  // East of the market's time zone, the first hour of tomorrow belongs to today's auction.
  const hasTomorrow = isPriced(prices, { from: tomorrow, to: tomorrow + 2 * HOUR });
  const span = {
    from: localMidnight(now, timeZone),
    to: Math.max(tomorrow, prices.at(-1)?.to ?? 0),
  };

  return (
    <>
      {isStale(fetchedAt, now) && <Notice tone="amber" text={t('prices.stale')} />}
      <CurrentPriceCard location={location} />
      <Card>
        <PriceChart
          title={t('prices.byHour')}
          location={location}
          span={span}
          height={176}
          priceLimit={priceLimit}
        />
      </Card>
      <CheapestWindow location={location} />
      {!hasTomorrow && (
        <Notice
          icon="hourglass-outline"
          text={t('prices.tomorrowMissing', { time: formatTime(nextPublication(now)) })}
        />
      )}
      <Text variant="caption" tone="neutral" align="center">
        {t('prices.updated', { area: priceArea, time: formatRelativeTime(fetchedAt, now) })}
      </Text>
    </>
  );
}
