export type Tone = 'neutral' | 'green' | 'blue' | 'amber' | 'red';

interface ToneColors {
  /** Text, icons and button fills. */
  strong: string;
  /** Bars and lines, which need less contrast than text. */
  vivid: string;
  /** Backgrounds. */
  tint: string;
  border: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  inset: string;
  border: string;
  text: string;
  /** Text on a tone's `strong` color. */
  onStrong: string;
  scrim: string;
  cardShadow: string;
  raisedShadow: string;
}

/** The logo and the welcome banner look the same in both schemes. */
export const brandColors = {
  emerald: '#10B981',
  water: '#046C4E',
  mint: '#6EE7B7',
  deep: '#052E24',
  dim: '#1B5344',
  white: '#FFFFFF',
};

export const palettes: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    page: '#F6F8F7',
    card: '#FFFFFF',
    inset: '#F1F4F3',
    border: '#E3E7E6',
    text: '#111827',
    onStrong: '#FFFFFF',
    scrim: 'rgba(17, 24, 39, 0.35)',
    cardShadow: '0 1px 3px rgba(17, 24, 39, 0.05)',
    raisedShadow: '0 4px 16px rgba(17, 24, 39, 0.12)',
    neutral: { strong: '#4B5563', vivid: '#BCC4C9', tint: '#EEF1F0', border: '#D1D7D9' },
    green: { strong: '#047857', vivid: '#10B981', tint: '#E1F9EE', border: '#A7EBCD' },
    blue: { strong: '#1D4ED8', vivid: '#3B82F6', tint: '#EAF2FF', border: '#C7DBFD' },
    amber: { strong: '#92400E', vivid: '#E58A06', tint: '#FEF5DC', border: '#F8DE9B' },
    red: { strong: '#B91C1C', vivid: '#EF4444', tint: '#FEECEC', border: '#FBCACA' },
  },
  dark: {
    scheme: 'dark',
    page: '#0B0F0E',
    card: '#161B1A',
    inset: '#1F2625',
    border: '#2A312F',
    text: '#F3F5F4',
    onStrong: '#111827',
    scrim: 'rgba(0, 0, 0, 0.55)',
    cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    raisedShadow: '0 4px 16px rgba(0, 0, 0, 0.6)',
    neutral: { strong: '#A3ADAA', vivid: '#4A5552', tint: '#232B29', border: '#3A4441' },
    green: { strong: '#34D399', vivid: '#10B981', tint: '#0F2C20', border: '#1A4D38' },
    blue: { strong: '#60A5FA', vivid: '#3B82F6', tint: '#111F38', border: '#1F3763' },
    amber: { strong: '#FBBF24', vivid: '#F59E0B', tint: '#2E230C', border: '#544016' },
    red: { strong: '#F87171', vivid: '#EF4444', tint: '#321415', border: '#5C2325' },
  },
};
