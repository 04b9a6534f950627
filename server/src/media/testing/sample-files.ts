import sharp from 'sharp';

export const SAMPLE_PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function buildIncomingFile(content: Buffer) {
  return { maxByteCount: content.length, readContent: () => Promise.resolve(content) };
}
