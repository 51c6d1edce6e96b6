import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../base/RadioGroup';
import { Segments } from '../base/Segments';
import { FieldFrame, type FieldProps } from './FieldFrame';

export const PHASE_OPTIONS = [1, 3].map((value) => ({ value, label: String(value) }));

export function SegmentsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  readOnly,
  options,
}: FieldProps<Values> & { options: Option<unknown>[] }) {
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <Segments
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={readOnly}
      />
    </FieldFrame>
  );
}
