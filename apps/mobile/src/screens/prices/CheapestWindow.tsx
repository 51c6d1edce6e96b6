import { cheapestWindow, HOUR, MINUTE } from '@lowtide/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useDateFormatters, useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePrices } from '@/hooks/use-prices';
import { capitalize, formatDuration } from '@/i18n/date-format';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import { useGetStrategyQuery } from '@/store/api/strategy-api';
import { listConnectors } from '@/store/charger-cache';

const DEFAULT_WINDOW_MS = 3 * HOUR;

/** As long as the ready-by target takes at full power, if there is one. */
function useWindowLengthMs(locationId: string) {
  const { data: strategy } = useGetStrategyQuery(locationId);
  const { fullPowerKw } = useGetChargersQuery(locationId, {
    selectFromResult({ data }) {
      const connectors = listConnectors(data?.chargers ?? []);
      const connector = connectors.find(({ pluggedInAt }) => pluggedInAt !== null) ?? connectors[0];
      return { fullPowerKw: connector?.fullPowerKw };
    },
  });
  if (strategy?.mode !== 'priceLimit' || !strategy.targetKwh || !fullPowerKw)
    return DEFAULT_WINDOW_MS;
  return Math.ceil((strategy.targetKwh / fullPowerKw) * 60) * MINUTE;
}

export function CheapestWindow({ location }: LocationProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatPrice } = useNumberFormatters();
  const { formatPeriod } = useDateFormatters(location.timeZone);
  const prices = usePrices(location);
  const lengthMs = useWindowLengthMs(location.id);
  const window = useMemo(() => cheapestWindow(prices, now, lengthMs), [prices, now, lengthMs]);
  if (!window) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile name="trending-down" size={48} />
        <Column grow accessible>
          <Text variant="overline" tone="green">
            {t('prices.cheapestWindow')}
          </Text>
          <Text variant="heading">{capitalize(formatPeriod(window, now))}</Text>
          <Text variant="caption" tone="neutral">
            {t('prices.windowDetails', {
              duration: formatDuration(t, lengthMs),
              price: formatPrice(window.pricePerKwh, location.currency),
            })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
