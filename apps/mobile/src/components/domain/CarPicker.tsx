import { carName } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useGetLocationCarsQuery } from '@/store/api/cars-api';
import { PickerSheet, type Option, type SheetState } from '..';

interface CarPickerProps {
  sheet: SheetState;
  locationId: string;
  carId: string | null;
  onSelect: (carId: string | null) => void;
}

export function CarPicker({ sheet, locationId, carId, onSelect }: CarPickerProps) {
  const { t } = useTranslation();
  const { formatKw } = useNumberFormatters();
  const { data: cars = [] } = useGetLocationCarsQuery(locationId);
  const options: Option<string | null>[] = [
    ...cars.map((car) => ({
      value: car.id,
      label: carName(car),
      description: formatKw(car.maxChargeKw),
      icon: 'car-sport-outline' as const,
    })),
    { value: null, label: t('car.other'), icon: 'help', tone: 'neutral' },
  ];
  return (
    <PickerSheet
      sheet={sheet}
      title={t('car.choose')}
      options={options}
      value={carId}
      onSelect={onSelect}
    />
  );
}
