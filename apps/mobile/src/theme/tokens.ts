import type { TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  iconTile: 36,
  maxContentWidth: 480,
  /** How far a tab's screen extends behind the tab bar. */
  tabBarOverlap: 48,
} as const;

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.6;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const typography = {
  figure: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  lead: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  action: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
