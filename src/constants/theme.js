export const colors = {
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  textOnDark: '#FFFFFF',
  surface: '#FFFFFF',
  listPane: '#F6F8FB',
  footer: '#F8FAFC',
  tableHeader: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  iconMuted: '#94A3B8',
  accent: '#2563EB',
  accentLight: '#60A5FA',
  accentBorder: '#BFD3FB',
  selected: '#EEF4FF',
  highlight: '#FEF08A',
  star: '#D97706',
  rail: '#0F1B2D',
  railIcon: 'rgba(255, 255, 255, 0.7)',
  railActive: 'rgba(255, 255, 255, 0.12)',
  primary: '#2D3A4B',
  save: '#15803D',
  delete: '#DC2626',
  pressed: 'rgba(15, 23, 42, 0.08)',
  backdrop: 'rgba(15, 23, 42, 0.4)',
  transparent: 'transparent',
};

/** Text and background pairs of badges and banners. */
export const tones = {
  neutral: { text: colors.textSecondary, background: '#E9EEF5', bar: colors.iconMuted },
  info: { text: '#0369A1', background: '#E0F2FE', bar: '#0EA5E9' },
  success: { text: '#15803D', background: '#F0FDF4', bar: '#22C55E' },
  warning: { text: '#92400E', background: '#FFFBEB', bar: '#F59E0B' },
  error: { text: '#B91C1C', background: '#FEF2F2', bar: colors.delete },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 4, button: 6, dialog: 8, field: 10, card: 12, tile: 14 };

export const shadows = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.16)',
  dialog: '0 10px 30px rgba(15, 23, 42, 0.18)',
  focusRing: '0 0 0 3px rgba(37, 99, 235, 0.16)',
};

export const sizes = { touchTarget: 44, railWidth: 88, readingWidth: 720, selectionBar: 4 };

/** Each weight is its own font family, which is how Android selects a bundled weight. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 44, letterSpacing: -0.6 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};
