import { readNumber } from '@lowtide/contract';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, EqualColumns, Text, TextField } from '@/components';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePrices } from '@/hooks/use-prices';
import type { StrategyValues } from './use-strategy-form';

interface ModeFieldsProps {
  control: Control<StrategyValues>;
  readOnly: boolean;
}

export function PriceLimitFields({ location, ...field }: ModeFieldsProps & LocationProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatPriceUnit, formatPrice } = useNumberFormatters();
  const { currency } = location;
  const upcoming = usePrices(location)
    .filter(({ to }) => to > now)
    .map(({ pricePerKwh }) => pricePerKwh);
  const rangeHint =
    upcoming.length > 0
      ? t('strategy.priceRange', {
          min: formatPrice(Math.min(...upcoming), currency),
          max: formatPrice(Math.max(...upcoming), currency),
        })
      : undefined;

  return (
    <>
      <TextField
        {...field}
        name="priceLimit"
        label={t('strategy.priceLimit')}
        hint={rangeHint}
        kind="signedDecimal"
        unit={formatPriceUnit(currency)}
      />
      <Column gap="xs">
        <EqualColumns>
          <TextField
            {...field}
            name="readyBy"
            label={t('strategy.readyBy')}
            kind="time"
            icon="alarm-outline"
            placeholder={t('strategy.timePlaceholder')}
          />
          <TextField
            {...field}
            name="targetKwh"
            label={t('strategy.target')}
            kind="decimal"
            unit="kWh"
          />
        </EqualColumns>
        <Text variant="caption" tone="neutral">
          {t('strategy.readyByHint')}
        </Text>
      </Column>
    </>
  );
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function SolarFields(field: ModeFieldsProps) {
  const { t } = useTranslation();
  const azimuth = readNumber(useWatch({ control: field.control, name: 'pvAzimuth' }));
  const compassPoint =
    azimuth === undefined ? undefined : COMPASS_POINTS[Math.round(azimuth / 45) % 8];
  return (
    <>
      <TextField
        {...field}
        name="pvKwp"
        label={t('strategy.panelPower')}
        kind="decimal"
        unit="kWp"
      />
      <EqualColumns>
        <TextField
          {...field}
          name="pvTilt"
          label={t('strategy.tilt')}
          hint={t('strategy.tiltHint')}
          kind="integer"
          unit="°"
        />
        <TextField
          {...field}
          name="pvAzimuth"
          label={t('strategy.azimuth')}
          hint={compassPoint && t(`strategy.compass.${compassPoint}`)}
          kind="integer"
          unit="°"
        />
      </EqualColumns>
      <TextField
        {...field}
        name="minGridKw"
        label={t('strategy.minGridPower')}
        hint={t('strategy.minGridPowerHint')}
        kind="decimal"
        unit="kW"
      />
    </>
  );
}

export function ScheduleFields(field: ModeFieldsProps) {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      <TextField
        {...field}
        name="scheduleStart"
        label={t('strategy.from')}
        kind="time"
        icon="play-outline"
      />
      <TextField
        {...field}
        name="scheduleEnd"
        label={t('strategy.until')}
        kind="time"
        icon="stop-outline"
      />
    </EqualColumns>
  );
}
