export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { card: 18, button: 14, input: 12, pill: 999 };

export const SIZES = { touchTarget: 44, button: 52, crisisButton: 56 };

export const SHADOWS = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.18)',
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '800', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
