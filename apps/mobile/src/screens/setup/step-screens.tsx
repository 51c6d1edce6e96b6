/** Each step of the wizard as a screen of its own, for adding or editing later. */
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '@/components';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import type { ScreenProps } from '@/navigation/routes';
import { useGetOwnCarsQuery } from '@/store/api/cars-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { CarForm } from './car/CarForm';
import { ChargerSetup } from './charger/ChargerSetup';
import { LocationForm } from './location/LocationForm';

export function LocationFormScreen({ route: { params }, navigation }: ScreenProps<'LocationForm'>) {
  const { t } = useTranslation();
  const location = useGetLocationsQuery().data?.find(({ id }) => id === params?.id);
  const isDeleted = params !== undefined && !location;
  useCloseWhenDeleted(isDeleted);
  return (
    <Screen
      header={
        <StackHeader
          title={t(params ? 'setup.location' : 'location.add')}
          subtitle={location?.name}
        />
      }
    >
      {!isDeleted && <LocationForm location={location} onDone={() => navigation.goBack()} />}
    </Screen>
  );
}

export function AddChargerScreen({ navigation }: ScreenProps<'AddCharger'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('charger.add')} />}>
      <ChargerSetup onDone={() => navigation.goBack()} />
    </Screen>
  );
}

export function CarFormScreen({ route: { params }, navigation }: ScreenProps<'CarForm'>) {
  const { t } = useTranslation();
  const car = useGetOwnCarsQuery().data?.find(({ id }) => id === params?.id);
  const isDeleted = params !== undefined && !car;
  useCloseWhenDeleted(isDeleted);
  return (
    <Screen header={<StackHeader title={t(params ? 'setup.car' : 'car.add')} />}>
      {!isDeleted && <CarForm car={car} onDone={() => navigation.goBack()} />}
    </Screen>
  );
}
