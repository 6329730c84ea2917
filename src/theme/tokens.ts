export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  title: {
    fontFamily: fonts.semibold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.semibold,
    fontSize: 20,
    lineHeight: 27,
    letterSpacing: -0.2,
  },
  bar: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  longText: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 27 },
} as const;

export type TextVariant = keyof typeof typography;

export const radii = {
  small: 8,
  control: 10,
  card: 14,
  sheet: 16,
  composer: 20,
  pill: 999,
} as const;

export const sizes = {
  pageMargin: 16,
  touchTarget: 44,
  row: 52,
  tile: 40,
  maxContentWidth: 640,
} as const;

/** Centres content and caps its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
