import type { ApiClient } from '@hongdee/dev/clients/api-client';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createApprovedTenant, createLandlord } from '../testing/fixtures';

import { createImage, SAMPLE_PDF } from './testing/sample-files';

const UNSUPPORTED_MEDIA_TYPE = { status: 415, code: 'UNSUPPORTED_MEDIA_TYPE' };
const IMAGE_TOO_LARGE = { status: 413, code: 'IMAGE_TOO_LARGE' };

const JPEG_IMAGE = await createImage(800, 600).jpeg().toBuffer();
const PNG_IMAGE = await createImage(800, 600).png().toBuffer();

function truncateFile(content: Buffer) {
  return content.subarray(0, Math.floor(content.length * 0.9));
}

/** Returns a JPEG whose header declares a size that its data does not have, so decoding it would fail. */
async function createJpegHeader(width: number, height: number, { progressive = false } = {}) {
  const content = await createImage(8, 8).jpeg({ progressive }).toBuffer();
  const frameIndex = content.indexOf(progressive ? 'ffc2' : 'ffc0', 0, 'hex');
  content.writeUInt16BE(height, frameIndex + 5);
  content.writeUInt16BE(width, frameIndex + 7);
  return content;
}

async function getStoredMetadata(client: ApiClient, mediaKey: string) {
  const { content } = await client.downloadMedia(mediaKey);
  return sharp(content).metadata();
}

describe('POST /media', () => {
  it.each([
    { format: 'jpeg', extension: 'jpg', content: JPEG_IMAGE },
    { format: 'png', extension: 'png', content: PNG_IMAGE },
  ])(
    'stores a $format image by its content, whatever its declared type',
    async ({ format, extension, content }) => {
      const { tenantClient } = await createApprovedTenant();
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(content)], { type: 'image/gif' }), '../สลิป.gif');

      const { key } = await tenantClient.post<{ key: string }>('/media', form);

      expect(key).toMatch(new RegExp(`^slips/[0-9a-f-]{36}\\.${extension}$`));
      expect(await getStoredMetadata(tenantClient, key)).toMatchObject({ format, width: 800, height: 600 });
    },
  );

  it.each([
    { name: 'a HEIC file', createContent: () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') },
    { name: 'a GIF', createContent: () => createImage(8, 8).gif().toBuffer() },
    { name: 'a WebP image', createContent: () => createImage(8, 8).webp().toBuffer() },
    {
      name: 'an SVG',
      createContent: () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    },
    { name: 'a PDF', createContent: () => SAMPLE_PDF },
    { name: 'an empty file', createContent: () => Buffer.alloc(0) },
    { name: 'a JPEG signature alone', createContent: () => JPEG_IMAGE.subarray(0, 3) },
    { name: 'a truncated JPEG', createContent: () => truncateFile(JPEG_IMAGE) },
    { name: 'a truncated PNG', createContent: () => truncateFile(PNG_IMAGE) },
  ])('refuses $name', async ({ createContent }) => {
    const { tenantClient } = await createApprovedTenant();

    await expect(tenantClient.uploadMedia('slip', await createContent())).rejects.toMatchObject(
      UNSUPPORTED_MEDIA_TYPE,
    );
  });

  it('keeps the size of a 1600 × 1600 image', async () => {
    const { tenantClient } = await createApprovedTenant();

    const key = await tenantClient.uploadMedia('repair', await createImage(1600, 1600).jpeg().toBuffer());

    expect(await getStoredMetadata(tenantClient, key)).toMatchObject({ width: 1600, height: 1600 });
  });

  it.each([
    [1601, 8],
    [8, 1601],
    [60_000, 60_000],
  ])('refuses a header of %i × %i pixels', async (width, height) => {
    const { tenantClient } = await createApprovedTenant();
    const content = await createJpegHeader(width, height);

    await expect(tenantClient.uploadMedia('slip', content)).rejects.toMatchObject(IMAGE_TOO_LARGE);
  });

  it('applies the EXIF orientation', async () => {
    const { tenantClient } = await createApprovedTenant();
    const content = await createImage(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const key = await tenantClient.uploadMedia('repair', content);

    expect(await getStoredMetadata(tenantClient, key)).toMatchObject({ width: 40, height: 80 });
  });

  it.each(['jpeg', 'png'] as const)('strips the metadata of a %s image', async (format) => {
    const { tenantClient } = await createApprovedTenant();
    const content = await createImage(8, 8)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3')
      .toFormat(format)
      .toBuffer();

    const key = await tenantClient.uploadMedia('repair', content);

    const { exif, xmp, icc } = await getStoredMetadata(tenantClient, key);
    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  });
});

describe('POST /management/media', () => {
  it.each([
    { purpose: 'package', width: 1200, height: 1600 },
    { purpose: 'meter', width: 1200, height: 1600 },
    { purpose: 'lease', width: 1755, height: 2340 },
  ])('downscales a $purpose image to $width × $height', async ({ purpose, width, height }) => {
    const { managementClient } = await createLandlord();

    const key = await managementClient.uploadMedia(purpose, await createImage(3000, 4000).jpeg().toBuffer());

    expect(await getStoredMetadata(managementClient, key)).toMatchObject({ width, height });
  });

  it('does not enlarge a small image', async () => {
    const { managementClient } = await createLandlord();

    const key = await managementClient.uploadMedia('package', SAMPLE_IMAGE);

    expect(await getStoredMetadata(managementClient, key)).toMatchObject({ width: 8, height: 8 });
  });

  it.each([
    { width: 8001, height: 8000, progressive: false },
    { width: 4001, height: 4000, progressive: true },
  ])(
    'refuses $width × $height pixels with progressive $progressive',
    async ({ width, height, progressive }) => {
      const { managementClient } = await createLandlord();
      const content = await createJpegHeader(width, height, { progressive });

      await expect(managementClient.uploadMedia('meter', content)).rejects.toMatchObject(IMAGE_TOO_LARGE);
    },
  );

  it('refuses a truncated image that needs downscaling', async () => {
    const { managementClient } = await createLandlord();
    const content = truncateFile(await createImage(6400, 800).jpeg().toBuffer());

    await expect(managementClient.uploadMedia('meter', content)).rejects.toMatchObject(
      UNSUPPORTED_MEDIA_TYPE,
    );
  });

  it('stores a lease PDF unchanged', async () => {
    const { managementClient } = await createLandlord();

    const key = await managementClient.uploadMedia('lease', SAMPLE_PDF);

    expect(key).toMatch(/^leases\/.+\.pdf$/);
    expect(await managementClient.downloadMedia(key)).toEqual({
      content: SAMPLE_PDF,
      contentType: 'application/pdf',
    });
  });

  it.each(['package', 'meter'])('refuses a PDF with purpose %s', async (purpose) => {
    const { managementClient } = await createLandlord();

    await expect(managementClient.uploadMedia(purpose, SAMPLE_PDF)).rejects.toMatchObject(
      UNSUPPORTED_MEDIA_TYPE,
    );
  });

  it('refuses a truncated PDF', async () => {
    const { managementClient } = await createLandlord();

    await expect(managementClient.uploadMedia('lease', truncateFile(SAMPLE_PDF))).rejects.toMatchObject(
      UNSUPPORTED_MEDIA_TYPE,
    );
  });
});
