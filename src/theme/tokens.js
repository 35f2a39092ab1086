export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {control: 12, card: 16, sheet: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  header: 56,
  maxContentWidth: 720,
  maxFormWidth: 440,
};

export const shadows = {
  card: '0 2px 10px rgba(30, 36, 51, 0.03)',
  raised: '0 6px 20px rgba(16, 19, 28, 0.2)',
};

// Each value is both the file name (Android) and the PostScript name (iOS).
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  amount: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {
    fontFamily: fonts.semiBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.15,
  },
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  footnote: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
};

export const SPRING_CONFIG = {damping: 18, mass: 0.5, stiffness: 320};
