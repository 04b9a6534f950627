import { createRequire } from 'node:module';

import sharp, { type OverlayOptions } from 'sharp';

const require = createRequire(import.meta.url);

const FONT_FAMILY = 'IBM Plex Sans Thai';
const FONT_FILES = {
  Regular: require.resolve('@expo-google-fonts/ibm-plex-sans-thai/400Regular/IBMPlexSansThai_400Regular.ttf'),
  Bold: require.resolve('@expo-google-fonts/ibm-plex-sans-thai/700Bold/IBMPlexSansThai_700Bold.ttf'),
};

interface TextLine {
  text: string;
  fontWeight: keyof typeof FONT_FILES;
  /** In pixels. */
  fontSize: number;
  box: { left: number; top: number; width: number; height: number };
}

/** sharp reads its text as Pango markup. */
function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Returns an overlay with `text` on one line, in black, centred in `box` and shrunk to fit it. */
export async function renderTextLine({ text, fontWeight, fontSize, box }: TextLine): Promise<OverlayOptions> {
  const { data, info } = await sharp({
    text: {
      text: escapeMarkup(text.replace(/\s+/g, ' ')),
      font: `${FONT_FAMILY}, ${fontWeight} ${fontSize}`,
      fontfile: FONT_FILES[fontWeight],
      rgba: true,
    },
  })
    .resize(box.width, box.height, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });

  return {
    input: data,
    left: box.left + Math.round((box.width - info.width) / 2),
    top: box.top + Math.round((box.height - info.height) / 2),
  };
}
