import { ChargerInput } from '@lowtide/contract';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useUpdateChargerMutation } from '@/store/api/chargers-api';
import type { ChargerSummary } from '@/store/charger-cache';
import { FormSheet, TextField, type SheetState } from '..';

export function ChargerFields({ control }: { control: Control<{ name: string; maxKw: string }> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('charger.name')} />
      <TextField
        control={control}
        name="maxKw"
        label={t('charger.maxPower')}
        hint={t('charger.maxPowerHint')}
        kind="decimal"
        unit="kW"
      />
    </>
  );
}

export function EditChargerSheet({
  sheet,
  charger,
}: {
  sheet: SheetState;
  charger: ChargerSummary;
}) {
  const { t } = useTranslation();
  const { formatInput } = useNumberFormatters();
  const [updateCharger] = useUpdateChargerMutation();
  return (
    <FormSheet
      sheet={sheet}
      title={t('charger.edit')}
      schema={ChargerInput}
      defaultValues={{ name: charger.name, maxKw: formatInput(charger.maxKw) }}
      onSubmit={(fields) => updateCharger({ id: charger.id, ...fields }).unwrap()}
    >
      {({ control }) => <ChargerFields control={control} />}
    </FormSheet>
  );
}
