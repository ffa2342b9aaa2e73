const DARK_COLORS = {
  background: '#0A0A0C',
  surface: '#141418',
  surfaceRaised: '#1F1F26',
  border: '#26262E',
  borderStrong: '#6A6A76',
  text: '#F4F4F6',
  textSecondary: '#C9C9D1',
  textMuted: '#9A9AA6',
  accent: '#CDF24B',
  accentText: '#CDF24B',
  onAccent: '#0A0A0C',
  success: '#5EEAD4',
  successSurface: '#17302F',
  warning: '#FBBF24',
  warningSurface: '#332B17',
  danger: '#FF8574',
  dangerSurface: '#37201F',
  info: '#9EC5FF',
  infoSurface: '#222B3A',
  /** A translucent tint for controls and rules on the accent. */
  onAccentSurface: 'rgba(10, 10, 12, 0.1)',
  toastSurface: '#2C2C35',
  /** Text on the surfaces that are dark in both schemes: toasts and inverse buttons. */
  onInverse: '#F4F4F6',
  badge: '#FBBF24',
  gloss: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof DARK_COLORS;

const LIGHT_COLORS: Colors = {
  background: '#F4F4F6',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEAEE',
  border: '#E1E1E7',
  borderStrong: '#8A8A96',
  text: '#0A0A0C',
  textSecondary: '#3A3A44',
  textMuted: '#5E5E6A',
  accent: '#CDF24B',
  accentText: '#476000',
  onAccent: '#0A0A0C',
  success: '#066B5C',
  successSurface: '#DDF3EE',
  warning: '#7A5000',
  warningSurface: '#FCEFCB',
  danger: '#B02A19',
  dangerSurface: '#FCE6E2',
  info: '#1F58AC',
  infoSurface: '#E2ECFB',
  onAccentSurface: 'rgba(10, 10, 12, 0.1)',
  toastSurface: '#0A0A0C',
  onInverse: '#F4F4F6',
  badge: '#FBBF24',
  gloss: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(10, 10, 12, 0.12)',
};

export const AVATAR_COLORS = ['#FFB38A', '#A5B4FC', '#7FE7C4', '#F9A8D4', '#FAD974'] as const;

export interface ColorPair {
  foreground: keyof Colors;
  background: keyof Colors;
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  info: { foreground: 'info', background: 'infoSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** Each family is one weight. Never add `fontWeight`: Android then falls back to the system font. */
export const FONTS = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_500Medium',
} as const;

export const TYPOGRAPHY = {
  wordmark: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  tabTitle: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  compactButton: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  notice: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  metadata: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  serial: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 21 },
  serialTitle: { fontFamily: FONTS.mono, fontSize: 22, lineHeight: 28 },
} as const;

export const MAX_FONT_SCALE = 2;
/** At 200% a single word of a title would not fit a line. Each limit keeps it larger than 200% body text. */
export const MAX_TITLE_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  wordmark: 1.25,
  tabTitle: 1.4,
  title: 1.75,
  serialTitle: 1.5,
};

export const SPACING = { tiny: 4, small: 8, medium: 12, card: 14, page: 16 } as const;
export const RADII = { input: 16, card: 22, heroCard: 26, sheet: 38, round: 999 } as const;
export const SIZES = {
  touchTarget: 48,
  input: 52,
  multilineInput: 92,
  primaryButton: 54,
  tabBar: 66,
  badge: 42,
  largeBadge: 56,
} as const;
export const DURATIONS_MS = { press: 150, transition: 250 } as const;
export const DISABLED_OPACITY = 0.45;
