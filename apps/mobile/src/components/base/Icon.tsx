import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { sizes, useColors, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: screen readers skip it. `color` overrides `tone`. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps & { color?: string }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone].strong} />;
}

export function IconTile({ name, size = sizes.iconTile, tone = 'green' }: IconProps) {
  const { tint: backgroundColor, strong, vivid } = useColors()[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3.2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size * 0.52} color={tone === 'neutral' ? strong : vivid} />
    </View>
  );
}
