import { moderateScale, verticalScale } from 'react-native-size-matters';

const SCALE_FACTOR = 0.25;

/** Scales a design size with the width of the screen. */
export function scaleSize(size: number): number {
  return Math.round(moderateScale(size, SCALE_FACTOR));
}

export const MIN_TOUCH_SIZE = 44;

export const spacing = {
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(24),
  xxl: scaleSize(32),
};

export const radii = {
  input: scaleSize(12),
  card: scaleSize(20),
  header: scaleSize(24),
  sheet: scaleSize(28),
  round: 999,
};

export const sizes = {
  dot: scaleSize(8),
  iconSmall: scaleSize(16),
  icon: scaleSize(20),
  iconLarge: scaleSize(24),
  iconBox: scaleSize(40),
  control: scaleSize(48),
  thumbnail: scaleSize(72),
  illustration: scaleSize(140),
  /** Follows the screen's height, so that the button below the QR stays in view on a small phone. */
  paymentQr: Math.round(verticalScale(212)),
};
