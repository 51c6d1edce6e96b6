import type { Location } from '@lowtide/contract';
import { toPrice } from '@lowtide/core';
import { useMemo } from 'react';
import { usePricePoints } from '@/store/api/prices-api';
import { useGetStrategyQuery } from '@/store/api/strategy-api';

/** The location's hourly prices per kWh, including its grid fee. */
export function usePrices(location: Location) {
  const { currentData: points } = usePricePoints(location);
  const { gridFeePerKwh } = location;
  return useMemo(
    () => (points ?? []).map((point) => toPrice(point, gridFeePerKwh)),
    [points, gridFeePerKwh],
  );
}

/** The price limit in force, or null in any other mode. */
export function usePriceLimit(locationId: string) {
  const { currentData: strategy } = useGetStrategyQuery(locationId);
  return strategy?.mode === 'priceLimit' ? strategy.priceLimit : null;
}
