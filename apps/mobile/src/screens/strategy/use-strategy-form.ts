import {
  CoordinatesInput,
  StrategyInput,
  type Location,
  type Mode,
  type Strategy,
} from '@lowtide/contract';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { NumberFormatters } from '@/i18n/number-format';
import { useUpdateLocationMutation } from '@/store/api/locations-api';
import { useSaveStrategyMutation, type PreviewSettings } from '@/store/api/strategy-api';

export type StrategyValues = ReturnType<typeof toFormValues>;

const DEFAULT_MODE: Mode = 'priceLimit';

const toFormValues = (strategy: Strategy, { formatInput }: NumberFormatters) => ({
  mode: strategy.mode ?? DEFAULT_MODE,
  priceLimit: formatInput(strategy.priceLimit, 2),
  readyBy: strategy.readyBy ?? '',
  targetKwh: formatInput(strategy.targetKwh),
  pvKwp: formatInput(strategy.pvKwp),
  pvTilt: formatInput(strategy.pvTilt ?? 30),
  pvAzimuth: formatInput(strategy.pvAzimuth ?? 180),
  minGridKw: formatInput(strategy.minGridKw ?? 0),
  scheduleStart: strategy.scheduleStart ?? '23:00',
  scheduleEnd: strategy.scheduleEnd ?? '06:00',
  lat: '',
  lon: '',
});

export function useStrategyForm(location: Location, strategy: Strategy) {
  const formatters = useNumberFormatters();
  const [updateLocation] = useUpdateLocationMutation();
  const [saveStrategy] = useSaveStrategyMutation();

  const needsCoordinates = (mode?: Mode) => mode === 'solar' && location.lat === null;
  const getSchema = ({ mode }: { mode?: Mode }): z.ZodType<PreviewSettings> =>
    needsCoordinates(mode) ? StrategyInput.and(CoordinatesInput) : StrategyInput;

  const form = useSchemaForm({
    schema: getSchema,
    defaultValues: toFormValues(strategy, formatters),
    async onSubmit({ lat, lon, ...settings }) {
      if (lat !== undefined) await updateLocation({ id: location.id, lat, lon }).unwrap();
      const saved = await saveStrategy({ locationId: location.id, settings }).unwrap();
      form.resetForm(toFormValues(saved, formatters));
    },
  });

  // A typed price limit is valid in one currency only.
  useFormDraft(`strategy/${location.id}/${location.currency}`, form);

  const values = useWatch({ control: form.control });
  return {
    form,
    mode: values.mode ?? DEFAULT_MODE,
    needsCoordinates: needsCoordinates(values.mode),
    /** Undefined while any field is invalid. */
    settings: getSchema(values).safeParse(values).data,
  };
}
