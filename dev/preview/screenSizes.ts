export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 800, height: 1180 },
};

export type ScreenSize = keyof typeof SCREEN_SIZES;
