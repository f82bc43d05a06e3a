export const colors = {
  background: '#0B0B0B',
  surface: '#151515',
  surfaceRaised: '#1F1F1F',
  border: '#2B2B2B',
  text: '#F5F5F5',
  textSecondary: '#9C9C9C',
  accent: '#B2EB1E',
  accentMuted: '#4A5F1A',
  accentOnPaper: '#3F7A00',
  onAccent: '#0B0B0B',
  heartRate: '#FF4A2B',
  elevation: '#8A72FF',
  warning: '#FFB020',
  danger: '#FF6B52',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 } as const;

export const radius = { control: 12, card: 16, sheet: 24 } as const;

export const sizes = { touchTarget: 44, button: 52, icon: 22 } as const;

export const fonts = {
  heading: 'BebasNeue_400Regular',
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const typography = {
  hero: { fontFamily: fonts.heading, fontSize: 64, lineHeight: 66 },
  display: { fontFamily: fonts.heading, fontSize: 44, lineHeight: 46 },
  title: { fontFamily: fonts.heading, fontSize: 34, lineHeight: 38 },
  numeral: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 26 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.bodyStrong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} as const;

/** Upper bound of the system text scale for large numerals and for labels in fixed-height bars. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
