import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../base/Icon';
import type { Option } from '../base/RadioGroup';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { PickerSheet } from '../sheets/PickerSheet';
import { useSheet } from '../sheets/Sheet';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
  onSelect?: (value: string) => void;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  readOnly,
  options,
  onSelect,
}: SelectFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useSheet();
  const boxStyle = useInputBoxStyle({ isInvalid: fieldState.invalid, readOnly });
  const value: string = field.value;
  const valueLabel =
    options.find((option) => option.value === value)?.label ?? (value || t('common.choose'));

  function selectValue(selectedValue: string) {
    if (selectedValue === value) return;
    field.onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        disabled={readOnly}
        onPress={sheet.open}
        style={boxStyle}
      >
        <Text variant="lead" tone={value ? undefined : 'neutral'} numberOfLines={1} grow>
          {valueLabel}
        </Text>
        {!readOnly && <Icon name="chevron-down" size={18} />}
      </Touchable>
      <PickerSheet
        sheet={sheet}
        title={label}
        options={options}
        value={value}
        onSelect={selectValue}
      />
    </FieldFrame>
  );
}
