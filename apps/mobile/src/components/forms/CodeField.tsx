import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { sizes } from '@/theme';
import { Row } from '../base/layout';
import { Text } from '../base/Text';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';

const CODE_LENGTH = 6;

/** One transparent input over six cells, so that paste and autofill work as in any text field. */
export function CodeField({
  control,
  onComplete,
}: {
  control: Control<{ code: string }>;
  onComplete: () => void;
}) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });

  function handleTextChange(text: string) {
    const digits = text.replace(/\D/g, '');
    // Input after a full code starts a new code.
    const newDigits = digits.length > CODE_LENGTH ? digits.slice(value.length) : digits;
    onChange(newDigits.slice(0, CODE_LENGTH));
    if (newDigits.length >= CODE_LENGTH && newDigits !== value) onComplete();
  }

  return (
    <FieldFrame label={t('auth.code')} error={fieldState.error?.message}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Cell
              key={index}
              digit={value[index]}
              isFocused={index === value.length}
              isInvalid={fieldState.invalid}
            />
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code')}
          value={value}
          onChangeText={handleTextChange}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

function Cell({ digit, ...state }: { digit?: string; isFocused: boolean; isInvalid: boolean }) {
  return (
    <View style={[useInputBoxStyle(state), styles.cell]}>
      <Text variant="title">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.header, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
