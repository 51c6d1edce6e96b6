import type { Location } from '@lowtide/contract';
import { useAccountLanguageSync } from '@/hooks/use-account-language-sync';
import { useGetUserQuery } from './api/account-api';
import { useGetAlertsQuery } from './api/alerts-api';
import { useGetLocationCarsQuery, useGetOwnCarsQuery } from './api/cars-api';
import { useGetChargersQuery } from './api/chargers-api';
import { useGetLocationsQuery } from './api/locations-api';
import { useGetMembersQuery } from './api/members-api';
import { useGetMarketQuery, usePricePoints } from './api/prices-api';
import { useGetMonthTotalsQuery, useGetSessionsInfiniteQuery } from './api/sessions-api';
import { useGetStrategyQuery } from './api/strategy-api';
import { useRetryOfFailedQueries } from './live-updates';

/**
 * Subscribes to the data of every screen, so that each opens at once and works offline. RTK Query
 * refetches an invalidated entry only if it has a subscriber, and otherwise deletes it.
 */
export function CacheSubscriptions() {
  useRetryOfFailedQueries();
  useAccountLanguageSync();
  useGetUserQuery();
  useGetAlertsQuery();
  useGetMarketQuery();
  useGetOwnCarsQuery();
  const { data: locations = [] } = useGetLocationsQuery();
  return locations.map((location) => (
    <LocationSubscriptions key={location.id} location={location} />
  ));
}

function LocationSubscriptions({ location }: { location: Location }) {
  const locationId = location.id;
  useGetChargersQuery(locationId);
  useGetStrategyQuery(locationId);
  useGetLocationCarsQuery(locationId);
  useGetMembersQuery(locationId);
  usePricePoints(location);
  useGetMonthTotalsQuery({ locationId });
  useGetSessionsInfiniteQuery({ locationId });
  return null;
}
