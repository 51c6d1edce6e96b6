import { Vin } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PickerSheet, useSheet } from '@/components';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { findModelsByVin, type CarModel } from './car-catalog';

/** Offers the models of the maker that `vin` names. Renders nothing until `vin` is complete. */
export function VinLookup({ vin, onSelect }: { vin: string; onSelect: (model: CarModel) => void }) {
  const { t } = useTranslation();
  const { formatKw, formatKwh } = useNumberFormatters();
  const sheet = useSheet();
  const validVin = Vin.safeParse(vin).data;
  if (!validVin) return null;

  const models = findModelsByVin(validVin);
  const make = models[0]?.make;
  if (!make) return <Notice text={t('car.unknownMaker')} />;

  function selectModel(modelName: string) {
    const selected = models.find(({ model }) => model === modelName);
    if (selected) onSelect(selected);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="car-sport-outline"
        label={t('car.chooseModel', { make })}
        onPress={sheet.open}
      />
      <PickerSheet
        sheet={sheet}
        title={make}
        options={models.map(({ model, batteryKwh, maxChargeKw }) => ({
          value: model,
          label: model,
          description: `${formatKwh(batteryKwh)} · ${formatKw(maxChargeKw)}`,
        }))}
        value=""
        onSelect={selectModel}
      />
    </>
  );
}
