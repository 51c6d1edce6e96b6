import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'green',
  icon,
  disabled,
  isLoading,
}: ButtonProps) {
  const colors = useColors();
  const { strong, tint } = disabled
    ? { strong: colors.neutral.strong, tint: colors.border }
    : colors[tone];
  const isFilled = variant === 'filled' && !disabled;
  const color = isFilled ? colors.onStrong : strong;
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'plain' ? styles.plain : { backgroundColor: isFilled ? strong : tint },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={variant === 'plain' ? 'label' : 'action'} align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  plain: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
