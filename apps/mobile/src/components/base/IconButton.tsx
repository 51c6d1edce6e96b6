import { ActivityIndicator, StyleSheet } from 'react-native';
import { opacities, sizes, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled, isLoading }: IconButtonProps) {
  const colors = useColors();
  const color = tone ? colors[tone].strong : colors.text;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
