import type { TextStyle } from 'react-native';

const slate = {
  50: '#F8FAFC',
  100: '#F1F5F9',
  200: '#E2E8F0',
  300: '#CBD5E1',
  400: '#94A3B8',
  550: '#5B6B82',
  600: '#475569',
  750: '#263349',
  800: '#1E293B',
  850: '#131C2E',
  900: '#0F172A',
  950: '#0B1220',
};
const blue = {
  50: '#EFF6FF',
  200: '#BFDBFE',
  300: '#93C5FD',
  450: '#4F8DF7',
  600: '#2563EB',
  700: '#1D4ED8',
  900: '#1E3A8A',
  950: '#14264A',
};
const amber = {
  100: '#FEF3C7',
  200: '#FDE68A',
  300: '#FCD34D',
  500: '#F59E0B',
  800: '#92400E',
  900: '#78350F',
  950: '#3A2A0C',
};
const white = '#FFFFFF';

export const LIGHT_COLORS = {
  background: white,
  card: slate[50],
  sheet: white,
  track: slate[100],
  /** The selected option of a control on `track`. */
  raised: white,
  outline: slate[200],
  /** A switch that is off, or the icon of a locked achievement. */
  inactive: slate[400],
  scrim: 'rgba(15, 23, 42, 0.55)',
  foreground: slate[900],
  foregroundSecondary: slate[600],
  foregroundTertiary: slate[550],
  primary: blue[600],
  primaryForeground: white,
  primaryText: blue[700],
  primaryContainer: blue[50],
  primaryOutline: blue[200],
  highlight: amber[500],
  highlightGlow: amber[200],
  highlightForeground: amber[900],
  highlightContainer: amber[100],
  highlightText: amber[800],
  chartBar: blue[450],
  positive: '#15803D',
  error: '#DC2626',
  mediaBackground: blue[50],
  mediaOverlay: 'transparent',
  mediaLabel: slate[900],
  mediaScrim: 'rgba(15, 23, 42, 0.2)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: slate[950],
  card: slate[850],
  sheet: slate[850],
  track: slate[800],
  raised: slate[600],
  outline: slate[750],
  inactive: slate[550],
  scrim: 'rgba(0, 0, 0, 0.65)',
  foreground: slate[100],
  foregroundSecondary: slate[300],
  foregroundTertiary: slate[400],
  primaryText: blue[300],
  primaryContainer: blue[950],
  primaryOutline: blue[900],
  highlightContainer: amber[950],
  highlightText: amber[300],
  positive: '#4ADE80',
  error: '#F87171',
  mediaOverlay: 'rgba(0, 0, 0, 0.15)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };
export const RADII = { thumbnail: 10, button: 14, card: 16, media: 20, pill: 999 };
export const CONTROL_HEIGHT = 54;
export const MIN_TOUCH_TARGET = 44;
export const MEDIA_ASPECT_RATIO = 4 / 3;
export const TRANSITION_MS = 250;

/** The font scale limit for text inside a shape that cannot grow. */
export const CONSTRAINED_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  screenTitle: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: extraBold, fontSize: 24, lineHeight: 28 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  text: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  notice: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  detailLabel: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
