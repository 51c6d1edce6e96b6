import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column } from '../base/layout';
import { Text } from '../base/Text';

/** The headline and explanation at the top of a form screen. */
export function Intro({ title, text }: { title: string; text: string }) {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="neutral">{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
