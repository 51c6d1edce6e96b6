import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { createStyles, radii, sizes, spacing, useColors } from '@/theme';
import type { TabName } from './routes';

const TAB_ICONS = {
  Prices: 'stats-chart',
  Strategy: 'options',
  Home: 'flash',
  Sessions: 'receipt',
  More: 'grid',
} as const;

const CAPSULE_HEIGHT = 64;
const DISC_SIZE = 54;
/** Screens end at the capsule's vertical center, where it hides their edge. */
const DISC_OVERHANG = sizes.tabBarOverlap - CAPSULE_HEIGHT / 2;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View style={styles.capsule} />
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`tabs.${name}`);
        const isFocused = index === state.index;
        const badge = isFocused ? undefined : descriptors[route.key]?.options.tabBarBadge;
        const tone = isFocused ? 'green' : 'neutral';
        const icon = isFocused ? TAB_ICONS[name] : (`${TAB_ICONS[name]}-outline` as const);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badge ? `${label}, ${badge}` : label}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {name === 'Home' ? (
              <View style={styles.disc}>
                <Icon name={icon} size={26} color={colors.onStrong} />
              </View>
            ) : (
              <View style={[styles.iconPill, isFocused && styles.focusedPill]}>
                <Icon name={icon} tone={tone} />
              </View>
            )}
            <Text
              variant="tag"
              tone={badge ? 'amber' : tone}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {badge ?? label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    height: CAPSULE_HEIGHT + DISC_OVERHANG,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -sizes.tabBarOverlap,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: CAPSULE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: colors.raisedShadow,
  },
  tab: {
    flex: 1,
    minHeight: CAPSULE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.sm,
  },
  iconPill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.lg },
  focusedPill: { backgroundColor: colors.green.tint },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.green.strong,
  },
}));
