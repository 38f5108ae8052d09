export const GUTTER = 16;
export const CARD_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;

/** Space below scrolling content, in addition to the bottom inset. */
export const CONTENT_BOTTOM_SPACE = 40;
export const TAB_BAR_CLEARANCE = 92;

/** One family for each weight, because Android does not map `fontWeight` to bundled files. */
export const FONTS = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  script: 'Caveat-SemiBold',
};

export const SCROLL_VIEW_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} as const;
