import { radii, sizes, useColors, type Tone } from '@/theme';
import { Column } from './layout';
import { Text } from './Text';

function getInitials(name: string) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = sizes.iconTile,
  tone = 'green',
}: {
  name: string;
  size?: number;
  tone?: Tone;
}) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <Text variant={size > sizes.control ? 'title' : 'label'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
