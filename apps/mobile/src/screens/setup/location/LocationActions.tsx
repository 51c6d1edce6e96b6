import { useTranslation } from 'react-i18next';
import { Button, ConfirmButton, ErrorNotice } from '@/components';
import { LeaveLocationButton } from '@/components/domain/LeaveLocationButton';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useFavouriteLocation } from '@/hooks/use-current-location';
import { useUpdateUserMutation } from '@/store/api/account-api';
import { useDeleteLocationMutation } from '@/store/api/locations-api';
import { useIsOffline } from '@/store/hooks';

export function LocationActions({ location }: LocationProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFavourite = useFavouriteLocation()?.id === location.id;
  const [updateUser, { isLoading, error }] = useUpdateUserMutation();
  const [deleteLocation] = useDeleteLocationMutation();

  return (
    <>
      <ErrorNotice error={error} />
      {!isFavourite && (
        <Button
          variant="tinted"
          icon="star-outline"
          label={t('location.makeFavourite')}
          isLoading={isLoading}
          disabled={isOffline}
          onPress={() => void updateUser({ favouriteLocationId: location.id })}
        />
      )}
      {location.role === 'owner' ? (
        <ConfirmButton
          label={t('location.delete')}
          title={t('common.deleteTitle', { name: location.name })}
          text={t('location.deleteText')}
          onConfirm={() => deleteLocation(location.id).unwrap()}
        />
      ) : (
        <LeaveLocationButton location={location} />
      )}
    </>
  );
}
