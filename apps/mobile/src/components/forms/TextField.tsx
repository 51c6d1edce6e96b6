import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, MAX_FONT_SCALE, sizes, spacing, typography, useColors } from '@/theme';
import { Icon, type IconName } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

// The decimal pad of iOS has no minus key. Android's `numeric` pad has one.
const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'words' },
  search: { autoCapitalize: 'none' },
  code: { autoCapitalize: 'characters' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoComplete: 'email' },
  password: { autoCapitalize: 'none', autoComplete: 'current-password' },
  newPassword: { autoCapitalize: 'none', autoComplete: 'new-password' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  signedDecimal: { keyboardType: signedKeyboard },
  time: { keyboardType: signedKeyboard, selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

interface InputProps extends TextInputProps {
  label: string;
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  icon?: IconName;
  unit?: string;
  isInvalid?: boolean;
  inputRef?: (input: TextInput | null) => void;
}

export function Input({
  label,
  kind = 'text',
  icon,
  unit,
  isInvalid = false,
  inputRef,
  ...props
}: InputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const boxStyle = useInputBoxStyle({ isFocused, isInvalid, readOnly: props.readOnly });

  return (
    <View style={[boxStyle, isPassword && styles.withButton]}>
      {icon && <Icon name={icon} size={18} />}
      <TextInput
        {...INPUT_PROPS_BY_KIND[kind]}
        {...props}
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        secureTextEntry={isPassword && !isRevealed}
        keyboardAppearance={colors.scheme}
        placeholderTextColor={colors.neutral.strong}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {unit !== undefined && (
        <Text tone="neutral" style={styles.unit}>
          {unit}
        </Text>
      )}
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          tone="neutral"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...props
}: FieldProps<Values> & InputProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={props.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...props}
        inputRef={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  // The surrounding box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.lead.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
  withButton: { paddingRight: spacing.none },
}));
