// Renders the app's icons and splash image from mobile/assets/logo.svg.
import { join } from 'node:path';

import sharp from 'sharp';

import { colors } from '../mobile/constants/colors';

interface IconSpecification {
  fileName: string;
  imageSize: number;
  logoSize: number;
  /** Makes the image opaque, as the App Store requires of the app icon. */
  backgroundColor?: string;
}

const ASSET_DIRECTORY = join(import.meta.dirname, '../mobile/assets');

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', imageSize: 1024, logoSize: 660, backgroundColor: colors.brand },
  // Also the monochrome icon. A launcher may crop all but a central circle of 66/108 of the image's width.
  { fileName: 'adaptive-icon.png', imageSize: 1024, logoSize: 420 },
  { fileName: 'notification-icon.png', imageSize: 96, logoSize: 92 },
  { fileName: 'splash-icon.png', imageSize: 512, logoSize: 512 },
];

async function generateIcon({
  fileName,
  imageSize,
  logoSize,
  backgroundColor,
}: IconSpecification): Promise<void> {
  const padding = (imageSize - logoSize) / 2;
  await sharp(join(ASSET_DIRECTORY, 'logo.svg'))
    .resize(logoSize)
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: backgroundColor ?? 'transparent',
    })
    .toFile(join(ASSET_DIRECTORY, fileName));
}

await Promise.all(ICONS.map(generateIcon));
