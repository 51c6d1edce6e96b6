import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '@/components';
import { brandColors, radii, spacing } from '@/theme';

/** An illustration of a night's prices, in percent of the banner's height. */
const BAR_HEIGHTS = [78, 94, 100, 88, 72, 58, 44, 30, 22, 18, 21, 29, 45, 62, 80, 90, 82, 68, 60];
const MAX_HIGHLIGHTED_HEIGHT = 30;

export function PriceBanner() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.banner}>
      <Row gap="xs" align="flex-end" style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height: `${height}%` },
              height <= MAX_HIGHLIGHTED_HEIGHT && styles.highlightedBar,
            ]}
          />
        ))}
      </Row>
      <View style={styles.bolt}>
        <Icon name="flash" size={40} color={brandColors.mint} />
      </View>
      <Row>
        <Text variant="caption" grow style={styles.label}>
          {t('welcome.plugIn')}
        </Text>
        <Text variant="tag" style={styles.highlightedLabel}>
          {t('welcome.charge')}
        </Text>
        <Text variant="caption" align="right" grow style={styles.label}>
          {t('welcome.drive')}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: brandColors.deep,
  },
  bars: { height: 112 },
  bar: { flex: 1, borderRadius: spacing.xs, backgroundColor: brandColors.dim },
  highlightedBar: { backgroundColor: brandColors.emerald },
  bolt: { position: 'absolute', top: 52, alignSelf: 'center' },
  label: { color: brandColors.white },
  highlightedLabel: { color: brandColors.mint },
});
