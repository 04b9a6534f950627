import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_AMOUNT, MAX_ROOM_NUMBER_LENGTH } from '@hongdee/contract/limits';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { decodeQrCodes } from '../media/qr-decoder';

import { renderPaymentQr } from './payment-qr-image';

const PAYMENT = {
  promptPay: { type: 'phone', id: '0000000000' },
  amount: '5654.00',
  roomNumber: '204',
  period: '2027-11',
  locale: 'th',
} as const;
const QR_REGION = { left: 0, top: 0, width: 720, height: 720 };
const AMOUNT_REGION = { left: 0, top: 720, width: 720, height: 92 };
const CAPTION_REGION = { left: 0, top: 812, width: 720, height: 88 };

// Hides the system's fonts. Fontconfig reads its configuration once, when the first text is rendered.
beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'hongdee-fontconfig-'));
  const configPath = path.join(directory, 'fonts.conf');
  await writeFile(configPath, `<fontconfig><cachedir>${directory}</cachedir></fontconfig>`);
  vi.stubEnv('FONTCONFIG_FILE', configPath);
  return () => rm(directory, { recursive: true });
});

/** Measures the pixels of `region` that are not white. */
async function measureContent(image: Buffer, region: typeof QR_REGION) {
  const regionImage = await sharp(image).extract(region).toBuffer();
  const { info } = await sharp(regionImage)
    .trim({ background: 'white', lineArt: true })
    .toBuffer({ resolveWithObject: true });
  const leftMargin = -info.trimOffsetLeft!;
  return { width: info.width, leftMargin, rightMargin: region.width - info.width - leftMargin };
}

async function measureCaptionWidth(roomNumber: string) {
  const { width } = await measureContent(await renderPaymentQr({ ...PAYMENT, roomNumber }), CAPTION_REGION);
  return width;
}

describe('renderPaymentQr', () => {
  it('returns an opaque PNG of 720 × 900 pixels', async () => {
    const image = await renderPaymentQr(PAYMENT);

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'png',
      width: 720,
      height: 900,
      hasAlpha: false,
    });
  });

  it('draws the whole QR code in the top square', async () => {
    const image = await renderPaymentQr(PAYMENT);

    expect(await decodeQrCodes(await sharp(image).extract(QR_REGION).toBuffer())).toHaveLength(1);
  });

  it.each([
    { name: 'amount', changes: { amount: MAX_AMOUNT }, region: AMOUNT_REGION },
    {
      name: 'room number',
      changes: { roomNumber: 'W'.repeat(MAX_ROOM_NUMBER_LENGTH) },
      region: CAPTION_REGION,
    },
  ])('centres the longest $name between margins', async ({ changes, region }) => {
    const image = await renderPaymentQr({ ...PAYMENT, ...changes });

    const { leftMargin, rightMargin } = await measureContent(image, region);
    expect(leftMargin).toBeGreaterThanOrEqual(30);
    expect(Math.abs(leftMargin - rightMargin)).toBeLessThanOrEqual(2);
  });

  it('draws Thai glyphs, whose widths differ, and not missing-glyph boxes', async () => {
    expect(await measureCaptionWidth('ฌฌฌฌฌ')).toBeGreaterThan((await measureCaptionWidth('เเเเเ')) + 50);
  });

  it.each(['<i>204</i>', '&#50;04', 'A&B <204'])(
    'prints the markup in room number %s as text',
    async (roomNumber) => {
      expect(await measureCaptionWidth(roomNumber)).toBeGreaterThan((await measureCaptionWidth('204')) + 50);
    },
  );

  it('prints a line break in the room number as a space', async () => {
    expect(await measureCaptionWidth('A\n204')).toBe(await measureCaptionWidth('A 204'));
  });
});
