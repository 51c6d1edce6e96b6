import { round } from '@lowtide/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useState } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { Button, Column, EqualColumns, Notice, TextField } from '..';

/** About one kilometre, which is all that the solar model needs. */
const COORDINATE_DECIMALS = 2;

type LookupStatus = 'idle' | 'pending' | 'denied' | 'failed';

export function CoordinatesFields<Values extends { lat: string; lon: string }>({
  control,
  readOnly,
}: {
  control: Control<Values>;
  readOnly?: boolean;
}) {
  const { t } = useTranslation();
  const { formatInput } = useNumberFormatters();
  const [status, setStatus] = useState<LookupStatus>('idle');
  const { field: latField } = useController({ control, name: 'lat' as Path<Values> });
  const { field: lonField } = useController({ control, name: 'lon' as Path<Values> });

  async function fillFromDevice(): Promise<LookupStatus> {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    latField.onChange(formatInput(round(coords.latitude, COORDINATE_DECIMALS)));
    lonField.onChange(formatInput(round(coords.longitude, COORDINATE_DECIMALS)));
    return 'idle';
  }

  function startLookup() {
    setStatus('pending');
    fillFromDevice().then(setStatus, () => setStatus('failed'));
  }

  return (
    <Column gap="md">
      <EqualColumns>
        <TextField
          control={control}
          name={latField.name}
          label={t('coordinates.latitude')}
          kind="signedDecimal"
          unit="°"
          readOnly={readOnly}
        />
        <TextField
          control={control}
          name={lonField.name}
          label={t('coordinates.longitude')}
          kind="signedDecimal"
          unit="°"
          readOnly={readOnly}
        />
      </EqualColumns>
      {(status === 'denied' || status === 'failed') && (
        <Notice tone="amber" text={t(`coordinates.${status}`)} />
      )}
      {!readOnly && (
        <Button
          variant="tinted"
          icon="locate"
          label={t('coordinates.useDevice')}
          isLoading={status === 'pending'}
          onPress={startLookup}
        />
      )}
    </Column>
  );
}
