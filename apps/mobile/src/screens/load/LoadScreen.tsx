import { useTranslation } from 'react-i18next';
import { Notice, QueryBoundary, ScreenBody } from '@/components';
import { NoCharger } from '@/components/domain/NoCharger';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import { isPaired } from '@/store/charger-cache';
import { ChargerLoadCard } from './ChargerLoadCard';
import { FuseCard } from './FuseCard';

export function LoadScreen() {
  const { t } = useTranslation();
  return <LocationScreen title={t('load.title')} Content={Load} />;
}

function Load({ location }: LocationProps) {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useGetChargersQuery(location.id)} skeletonHeights={[160, 300]}>
      {({ chargers, readingsByConnectorId }) => (
        <ScreenBody>
          <OwnerOnlyNotice location={location} />
          <FuseCard location={location} readings={Object.values(readingsByConnectorId)} />
          {chargers.filter(isPaired).map((charger) => (
            <ChargerLoadCard
              key={charger.id}
              location={location}
              charger={charger}
              readings={charger.connectors.flatMap(({ id }) => readingsByConnectorId[id] ?? [])}
            />
          ))}
          {chargers.some(isPaired) ? <Notice text={t('load.houseNotice')} /> : <NoCharger />}
        </ScreenBody>
      )}
    </QueryBoundary>
  );
}
