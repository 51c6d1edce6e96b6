import type { Location } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { EmptyState, Screen, ScreenBody, StackHeader } from '..';
import { TabHeader } from './TabHeader';

export interface LocationProps {
  location: Location;
}

interface LocationScreenProps {
  title: string;
  isTab?: boolean;
  /** Remounted when the location changes, so that no state carries over to another one. */
  Content: ComponentType<LocationProps>;
  /** Shown when the account has no location. */
  Fallback?: ComponentType;
}

/** A screen about the current location. */
export function LocationScreen({
  title,
  isTab,
  Content,
  Fallback = NoLocation,
}: LocationScreenProps) {
  const location = useCurrentLocation();
  return (
    <Screen
      header={
        isTab ? (
          <TabHeader title={title} />
        ) : (
          <StackHeader title={title} subtitle={location?.name} />
        )
      }
    >
      {location ? <Content key={location.id} location={location} /> : <Fallback />}
    </Screen>
  );
}

function NoLocation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon="home-outline"
        title={t('location.emptyTitle')}
        text={t('location.emptyText')}
        action={{
          label: t('location.add'),
          icon: 'add',
          onPress: () => navigation.navigate('LocationForm'),
        }}
      />
    </ScreenBody>
  );
}
