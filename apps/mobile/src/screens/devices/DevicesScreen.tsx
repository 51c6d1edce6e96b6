import { carName } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ErrorNotice,
  ListRow,
  QueryBoundary,
  Screen,
  ScreenBody,
  Section,
  StackHeader,
} from '@/components';
import { ChargerRow } from '@/components/domain/ConnectorList';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { useCurrentLocation, useFavouriteLocation } from '@/hooks/use-current-location';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useGetLocationCarsQuery, useGetOwnCarsQuery } from '@/store/api/cars-api';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { isPaired } from '@/store/charger-cache';

export function DevicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKw, formatKwh } = useNumberFormatters();
  const location = useCurrentLocation();
  const canEdit = location?.role !== 'member';
  const chargersQuery = useGetChargersQuery(location?.id ?? skipToken);
  const ownCarsQuery = useGetOwnCarsQuery();
  const sharedCarsQuery = useGetLocationCarsQuery(canEdit ? skipToken : location.id);

  return (
    <Screen header={<StackHeader title={t('devices.title')} subtitle={location?.name} />}>
      <QueryBoundary query={canEdit ? ownCarsQuery : sharedCarsQuery}>
        {(cars) => (
          <ScreenBody>
            {location && <OwnerOnlyNotice location={location} />}
            {!chargersQuery.currentData && (
              <ErrorNotice
                error={chargersQuery.error}
                onRetry={() => void chargersQuery.refetch()}
              />
            )}
            <Section title={t('devices.chargers')}>
              {chargersQuery.currentData?.chargers.filter(isPaired).map((charger) => (
                <ChargerRow
                  key={charger.id}
                  charger={charger}
                  onPress={() =>
                    navigation.navigate('Charger', {
                      id: charger.id,
                      locationId: charger.locationId,
                    })
                  }
                />
              ))}
              {canEdit && (
                <Button
                  variant="plain"
                  icon="add"
                  label={t('charger.add')}
                  onPress={() => navigation.navigate('AddCharger')}
                />
              )}
            </Section>
            <Section title={t('devices.cars')}>
              {cars.map((car) => (
                <ListRow
                  key={car.id}
                  icon="car-sport-outline"
                  tone="blue"
                  title={carName(car)}
                  subtitle={`${formatKwh(car.batteryKwh)} · ${formatKw(car.maxChargeKw)}`}
                  onPress={
                    canEdit ? () => navigation.navigate('CarForm', { id: car.id }) : undefined
                  }
                />
              ))}
              {canEdit && (
                <Button
                  variant="plain"
                  icon="add"
                  label={t('car.add')}
                  onPress={() => navigation.navigate('CarForm')}
                />
              )}
            </Section>
            <Locations />
          </ScreenBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function Locations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favourite = useFavouriteLocation();
  const { data: locations = [] } = useGetLocationsQuery();
  return (
    <Section title={t('devices.locations')}>
      {locations.map(({ id, name, priceArea, phases, mainFuseAmps, role }) => (
        <ListRow
          key={id}
          icon="home-outline"
          tone="amber"
          title={name}
          subtitle={`${priceArea} · ${role === 'owner' ? `${phases}×${mainFuseAmps} A` : t('devices.shared')}`}
          trailing={
            id === favourite?.id && (
              <Badge tone="amber" icon="star" label={t('devices.favourite')} />
            )
          }
          onPress={() => navigation.navigate('LocationForm', { id })}
        />
      ))}
      <Button
        variant="plain"
        icon="add"
        label={t('location.add')}
        onPress={() => navigation.navigate('LocationForm')}
      />
    </Section>
  );
}
