import { CarInput, carName, type Car } from '@lowtide/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmButton,
  EqualColumns,
  Intro,
  PHASE_OPTIONS,
  ScreenBody,
  SegmentsField,
  SubmitButton,
  Text,
  TextField,
} from '@/components';
import { useGuardedForm } from '@/components/forms/DiscardGuard';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useSchemaForm } from '@/hooks/use-schema-form';
import {
  useCreateCarMutation,
  useDeleteCarMutation,
  useUpdateCarMutation,
} from '@/store/api/cars-api';
import { VinLookup } from './VinLookup';

/** Edits `car`, or creates one if it is undefined. */
export function CarForm({ car, onDone }: { car?: Car; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatInput } = useNumberFormatters();
  const [createCar] = useCreateCarMutation();
  const [updateCar] = useUpdateCarMutation();
  const [deleteCar] = useDeleteCarMutation();

  const form = useSchemaForm({
    schema: CarInput,
    defaultValues: {
      vin: car?.vin ?? '',
      make: car?.make ?? '',
      model: car?.model ?? '',
      year: formatInput(car?.year),
      batteryKwh: formatInput(car?.batteryKwh),
      maxChargeKw: formatInput(car?.maxChargeKw ?? 11),
      phases: car?.phases ?? 3,
    },
    onSubmit: (fields) =>
      (car ? updateCar({ id: car.id, ...fields }) : createCar(fields)).unwrap().then(onDone),
  });
  useGuardedForm(form);
  const { control } = form;
  const vin = useWatch({ control, name: 'vin' });

  return (
    <ScreenBody footer={<SubmitButton form={form} label={t('car.save')} />}>
      {!car && <Intro title={t('car.headline')} text={t('car.intro')} />}
      <Card>
        <TextField
          control={control}
          name="vin"
          label={t('car.vin')}
          hint={t('car.vinHint')}
          kind="code"
          icon="barcode-outline"
        />
        <VinLookup
          vin={vin}
          onSelect={({ batteryKwh, maxChargeKw, ...model }) =>
            form.fillFields({
              ...model,
              batteryKwh: formatInput(batteryKwh),
              maxChargeKw: formatInput(maxChargeKw),
            })
          }
        />
      </Card>
      <Card>
        <EqualColumns>
          <TextField control={control} name="make" label={t('car.make')} />
          <TextField control={control} name="model" label={t('car.model')} />
        </EqualColumns>
        <EqualColumns>
          <TextField
            control={control}
            name="batteryKwh"
            label={t('car.battery')}
            kind="decimal"
            unit="kWh"
          />
          <TextField control={control} name="year" label={t('car.year')} kind="integer" />
        </EqualColumns>
        <EqualColumns>
          <TextField
            control={control}
            name="maxChargeKw"
            label={t('car.power')}
            kind="decimal"
            unit="kW"
          />
          <SegmentsField
            control={control}
            name="phases"
            label={t('load.phases')}
            options={PHASE_OPTIONS}
          />
        </EqualColumns>
        <Text variant="caption" tone="neutral">
          {t('car.powerHint')}
        </Text>
      </Card>
      {car && (
        <ConfirmButton
          label={t('car.delete')}
          title={t('common.deleteTitle', { name: carName(car) })}
          text={t('car.deleteText')}
          onConfirm={() => deleteCar(car.id).unwrap()}
        />
      )}
    </ScreenBody>
  );
}
