import { clamp } from '@lowtide/core';
import { View } from 'react-native';
import { createStyles, radii, spacing, useColors, type Tone } from '@/theme';

/** Decorative: the value that it shows must also be stated as text. */
export function ProgressBar({ fraction, tone }: { fraction: number; tone: Tone }) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].vivid;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { backgroundColor, width: `${clamp(fraction, 0, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: spacing.md, borderRadius: radii.pill },
}));
