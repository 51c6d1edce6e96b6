import { StyleSheet } from 'react-native';
import { radii, spacing, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { tint, border } = useColors()[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
