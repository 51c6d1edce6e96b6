import { carName, type MonthTotal } from '@lowtide/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  Notice,
  QueryBoundary,
  ScreenBody,
  Segments,
  Skeleton,
} from '@/components';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useDateFormatters } from '@/hooks/use-formatters';
import { useGetLocationCarsQuery } from '@/store/api/cars-api';
import { useGetMonthTotalsQuery } from '@/store/api/sessions-api';
import { SessionList } from './SessionList';
import { SummaryCard } from './SummaryCard';

const NO_TOTALS: MonthTotal[] = [];

export function SessionsScreen() {
  const { t } = useTranslation();
  return <LocationScreen isTab title={t('tabs.Sessions')} Content={Sessions} />;
}

function Sessions({ location }: LocationProps) {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useGetMonthTotalsQuery({ locationId: location.id })}
      skeletonHeights={[240, 48, 60, 60, 60]}
    >
      {(totals) =>
        totals.length > 0 ? (
          <History location={location} />
        ) : (
          <ScreenBody>
            <EmptyState
              icon="receipt-outline"
              title={t('sessions.emptyTitle')}
              text={t('sessions.emptyText')}
            />
          </ScreenBody>
        )
      }
    </QueryBoundary>
  );
}

function History({ location }: LocationProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatters(location.timeZone);
  const [selectedCarId, setSelectedCarId] = useState<string>();
  const [month, setMonth] = useState<string>();
  const { data: cars = [] } = useGetLocationCarsQuery(location.id);

  const hasCarFilter = cars.length > 1;
  const carId = hasCarFilter ? cars.find(({ id }) => id === selectedCarId)?.id : undefined;
  const {
    currentData: totals,
    isError,
    refetch,
  } = useGetMonthTotalsQuery({ locationId: location.id, carId });

  const header = (
    <Column gap="md">
      {totals && (
        <SummaryCard
          location={location}
          totals={totals}
          selectedMonth={month}
          onSelectMonth={setMonth}
        />
      )}
      {!totals && !isError && <Skeleton heights={[236]} />}
      {hasCarFilter && (
        <Segments
          label={t('sessions.filterByCar')}
          options={[
            { value: undefined, label: t('sessions.allCars') },
            ...cars.map((car) => ({ value: car.id, label: carName(car) })),
          ]}
          value={carId}
          onChange={setSelectedCarId}
        />
      )}
      {month !== undefined && (
        <Notice
          tone="green"
          icon="calendar-outline"
          text={t('sessions.upToMonth', { month: formatMonth(month) })}
          action={{ label: t('sessions.showLatest'), onPress: () => setMonth(undefined) }}
        />
      )}
    </Column>
  );

  return (
    <SessionList
      location={location}
      carId={carId}
      month={month}
      totals={totals ?? NO_TOTALS}
      header={header}
      onRefresh={refetch}
    />
  );
}
