import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EqualColumns, PHASE_OPTIONS, SegmentsField, Text, TextField } from '..';

export function FuseFields<Values extends { mainFuseAmps: string; phases: number }>(field: {
  control: Control<Values>;
  readOnly?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <>
      <EqualColumns>
        <TextField
          {...field}
          name={'mainFuseAmps' as Path<Values>}
          label={t('load.mainFuse')}
          kind="integer"
          unit="A"
        />
        <SegmentsField
          {...field}
          name={'phases' as Path<Values>}
          label={t('load.phases')}
          options={PHASE_OPTIONS}
        />
      </EqualColumns>
      <Text variant="caption" tone="neutral">
        {t('load.mainFuseHint')}
      </Text>
    </>
  );
}
