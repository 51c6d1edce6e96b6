import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface RadioGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

interface OptionState {
  index: number;
  isSelected: boolean;
}

interface AppearanceProps<Value> {
  style?: StyleProp<ViewStyle>;
  getOptionStyle: (state: OptionState) => StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, state: OptionState) => ReactNode;
}

/** The behaviour and accessibility roles of a single choice. The caller supplies its appearance. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
  getOptionStyle,
  renderOption,
}: RadioGroupProps<Value> & AppearanceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option, index) => {
        const state = { index, isSelected: option.value === value };
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={state.isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={getOptionStyle(state)}
          >
            {renderOption(option, state)}
          </Touchable>
        );
      })}
    </View>
  );
}
