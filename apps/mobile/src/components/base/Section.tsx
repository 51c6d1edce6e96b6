import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Card } from './Card';
import { DividedList, Row } from './layout';
import { Text } from './Text';

/** A card of divided rows, with an optional title and `accessory` beside it. */
export function Section({
  title,
  accessory,
  children,
}: PropsWithChildren<{ title?: string; accessory?: ReactNode }>) {
  return (
    <Card padding="none">
      <View style={styles.content}>
        {title !== undefined && (
          <Row style={styles.header}>
            <CardTitle title={title} />
            {accessory}
          </Row>
        )}
        <DividedList>{children}</DividedList>
      </View>
    </Card>
  );
}

export function CardTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="action" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { minHeight: sizes.touchTarget },
  title: { flexGrow: 1 },
});
