import { useGetUserQuery } from '@/store/api/account-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { useAppSelector } from '@/store/hooks';

/** The location marked as favourite, else the oldest one. */
export function useFavouriteLocation() {
  const { data: user } = useGetUserQuery();
  const { data: locations = [] } = useGetLocationsQuery();
  return locations.find(({ id }) => id === user?.favouriteLocationId) ?? locations[0];
}

/** The location selected in the header, else the favourite. Undefined if the account has none. */
export function useCurrentLocation() {
  const selectedId = useAppSelector(({ selection }) => selection.locationId);
  const { data: locations } = useGetLocationsQuery();
  const favourite = useFavouriteLocation();
  return locations?.find(({ id }) => id === selectedId) ?? favourite;
}
