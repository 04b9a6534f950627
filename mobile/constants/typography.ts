import { scaleSize } from './layout';

// Below 1.5, stacked Thai vowels and tone marks are clipped.
const LINE_HEIGHT_RATIO = 1.6;

export const fontFamilies = {
  regular: 'IBMPlexSansThai_400Regular',
  semiBold: 'IBMPlexSansThai_600SemiBold',
};

interface TextToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTextToken(size: number, fontFamily: string): TextToken {
  const fontSize = scaleSize(size);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

export const typography = {
  caption: createTextToken(12, fontFamilies.regular),
  captionStrong: createTextToken(12, fontFamilies.semiBold),
  small: createTextToken(14, fontFamilies.regular),
  smallStrong: createTextToken(14, fontFamilies.semiBold),
  body: createTextToken(16, fontFamilies.regular),
  bodyStrong: createTextToken(16, fontFamilies.semiBold),
  heading: createTextToken(18, fontFamilies.semiBold),
  title: createTextToken(26, fontFamilies.semiBold),
  display: createTextToken(34, fontFamilies.semiBold),
};

export type TextVariant = keyof typeof typography;
