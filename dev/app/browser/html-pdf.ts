import { buildImagePdf } from '../../fixtures/image-pdf';

import { encodeJpeg, loadImage } from './blobs';

// A4 with margins of 18 mm, in CSS pixels.
const PAGE_WIDTH = 794;
const PAGE_HEIGHT = 1123;
const PAGE_MARGIN = 68;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
const PIXEL_RATIO = 2;
const JPEG_QUALITY = 0.9;

async function measureHeight(html: string): Promise<number> {
  const frame = document.createElement('iframe');
  frame.style.cssText = `position: fixed; visibility: hidden; width: ${CONTENT_WIDTH}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const height = frame.contentDocument?.documentElement.scrollHeight ?? 0;
  frame.remove();
  return height;
}

/**
 * A page cannot read the output of the browser's print engine, so this rasterizes self-contained `html`
 * through an SVG image. Long content makes the single page taller.
 */
export async function renderHtmlPdf(html: string): Promise<Uint8Array> {
  const height = Math.max(PAGE_HEIGHT, (await measureHeight(html)) + 2 * PAGE_MARGIN);
  const xhtml = new XMLSerializer().serializeToString(
    new DOMParser().parseFromString(html, 'text/html').documentElement,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${height}">
    <foreignObject x="${PAGE_MARGIN}" y="${PAGE_MARGIN}" width="${CONTENT_WIDTH}" height="${height}">${xhtml}</foreignObject>
  </svg>`;

  const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  const jpeg = await encodeJpeg(image, PIXEL_RATIO, JPEG_QUALITY);
  return buildImagePdf({
    content: new Uint8Array(await jpeg.arrayBuffer()),
    width: PAGE_WIDTH * PIXEL_RATIO,
    height: height * PIXEL_RATIO,
  });
}
