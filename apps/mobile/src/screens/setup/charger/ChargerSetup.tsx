import { ChargerInput, LocationInput, type Charger, type Location } from '@lowtide/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Intro, ScreenBody, SelectField, SubmitButton } from '@/components';
import { ChargerFields } from '@/components/domain/ChargerFields';
import { useGuardedForm } from '@/components/forms/DiscardGuard';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useSchemaForm } from '@/hooks/use-schema-form';
import {
  useCreateChargerMutation,
  useGetChargersQuery,
  useUpdateChargerMutation,
} from '@/store/api/chargers-api';
import { useCreateLocationMutation } from '@/store/api/locations-api';
import { isPaired } from '@/store/charger-cache';
import { useMarketOptions } from '../location/use-market-options';
import { Pairing } from './Pairing';

const DEFAULT_MAX_KW = 11;

export function ChargerSetup({ onDone }: { onDone: () => void }) {
  const location = useCurrentLocation();
  const [charger, setCharger] = useState<Charger>();
  if (!location) return <PriceAreaForm />;
  if (!charger) return <ChargerForm location={location} onSaved={setCharger} />;
  return <Pairing initialCharger={charger} onDone={onDone} />;
}

/** Creates a location with default settings, for a user who skipped the location step. */
function PriceAreaForm() {
  const { t } = useTranslation();
  const { listAreaOptions } = useMarketOptions();
  const [createLocation] = useCreateLocationMutation();
  const form = useSchemaForm({
    schema: LocationInput,
    defaultValues: { name: t('location.defaultName'), priceArea: '' },
    onSubmit: (fields) => createLocation(fields).unwrap(),
  });
  return (
    <ScreenBody footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <Intro title={t('pairing.areaHeadline')} text={t('pairing.areaText')} />
      <Card>
        <SelectField
          control={form.control}
          name="priceArea"
          label={t('location.priceArea')}
          options={listAreaOptions()}
        />
      </Card>
    </ScreenBody>
  );
}

function ChargerForm({
  location,
  onSaved,
}: {
  location: Location;
  onSaved: (charger: Charger) => void;
}) {
  const { t } = useTranslation();
  const { formatInput } = useNumberFormatters();
  const [createCharger] = useCreateChargerMutation();
  const [updateCharger] = useUpdateChargerMutation();
  const chargers = useGetChargersQuery(location.id).data?.chargers ?? [];
  const unpaired = chargers.find((charger) => !isPaired(charger));
  const defaultName =
    chargers.length === 0
      ? t('charger.defaultName')
      : t('charger.numberedName', { number: chargers.length + 1 });

  const form = useSchemaForm({
    schema: ChargerInput,
    defaultValues: {
      name: unpaired?.name ?? defaultName,
      maxKw: formatInput(unpaired?.maxKw ?? DEFAULT_MAX_KW),
    },
    onSubmit: (fields) =>
      (unpaired
        ? updateCharger({ id: unpaired.id, ...fields })
        : createCharger({ locationId: location.id, ...fields })
      )
        .unwrap()
        .then(onSaved),
  });
  useGuardedForm(form);

  return (
    <ScreenBody footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <Intro title={t('pairing.formHeadline')} text={t('pairing.formText')} />
      <Card>
        <ChargerFields control={form.control} />
      </Card>
    </ScreenBody>
  );
}
