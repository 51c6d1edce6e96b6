import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type Tone } from '@/theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function KeyValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="lg" align="flex-start" style={styles.keyValueRow}>
      <Text tone="neutral">{label}</Text>
      <Text variant="label" align="right" grow>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  keyValueRow: { paddingVertical: spacing.md },
});
