export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {control: 10, card: 16, sheet: 24, pill: 999};

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const DISABLED_OPACITY = 0.45;

// Width of the screen edges that belong to the back gesture.
export const BACK_GESTURE_WIDTH = 32;

// Each weight is a family of its own, so no style sets fontWeight.
export const FONTS = {
  serif: 'NotoSerifHebrew-Medium',
  serifBold: 'NotoSerifHebrew-Bold',
  sans: 'Heebo-Regular',
  sansMedium: 'Heebo-Medium',
  sansBold: 'Heebo-Bold',
};

export const TYPOGRAPHY = {
  scripture: {fontFamily: FONTS.serif, fontSize: 23, lineHeight: 39},
  excerpt: {fontFamily: FONTS.serif, fontSize: 19, lineHeight: 32},
  display: {fontFamily: FONTS.serifBold, fontSize: 30, lineHeight: 42},
  heading: {fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 34},
  title: {fontFamily: FONTS.sansBold, fontSize: 19, lineHeight: 28},
  strong: {fontFamily: FONTS.sansBold, fontSize: 16, lineHeight: 24},
  body: {fontFamily: FONTS.sans, fontSize: 16, lineHeight: 24},
  segment: {fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 22},
  label: {fontFamily: FONTS.sansMedium, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.sans, fontSize: 13, lineHeight: 19},
};

export const CONTENT_COLUMN = {
  alignSelf: 'center',
  maxWidth: MAX_CONTENT_WIDTH,
  width: '100%',
};
