export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semibold: 'HankenGrotesk-SemiBold',
  bold: 'HankenGrotesk-Bold',
};

function createTextStyle(weight, fontSize, lineHeight, tracking = 0) {
  return {
    fontFamily: fonts[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize * tracking,
  };
}

export const typography = {
  display: createTextStyle('regular', 44, 48, -0.03),
  pageTitle: createTextStyle('regular', 34, 40, -0.03),
  headline: createTextStyle('semibold', 26, 32, -0.015),
  sectionTitle: createTextStyle('semibold', 22, 28, -0.005),
  cardTitle: createTextStyle('semibold', 17, 22),
  rowTitle: createTextStyle('medium', 15, 20),
  label: createTextStyle('semibold', 14, 19),
  body: createTextStyle('regular', 14.5, 20),
  caption: createTextStyle('regular', 13, 17),
  tabLabel: createTextStyle('medium', 11, 14),
  overline: {
    ...createTextStyle('semibold', 11, 15, 0.08),
    textTransform: 'uppercase',
  },
};

export const spacing = { page: 22, section: 24, barInset: 14 };

export const sizes = { touchTarget: 48, bar: 56, row: 62, rowArtwork: 48 };

export const radii = { artwork: 10, input: 12, card: 16, sheet: 22, pill: 999 };

export const motion = {
  pressScale: 0.96,
  pressDurationMs: 120,
  exitDurationMs: 200,
  sheetSpring: { mass: 1, stiffness: 260, damping: 30 },
};

export const BAR_MAX_FONT_SCALE = 1.3;
export const ICON_STROKE_WIDTH = 1.8;
