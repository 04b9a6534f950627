export type ImageExtension = 'jpg' | 'png';
export type FileExtension = ImageExtension | 'pdf';

export const CONTENT_TYPES: Record<FileExtension, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

const SIGNATURES: { extension: FileExtension; signature: Buffer }[] = [
  { extension: 'jpg', signature: Buffer.from('ffd8ff', 'hex') },
  { extension: 'png', signature: Buffer.from('89504e470d0a1a0a', 'hex') },
  { extension: 'pdf', signature: Buffer.from('%PDF-') },
];

/** PDF readers look for the end-of-file marker within this distance of the end. */
const PDF_TRAILER_BYTES = 1024;

/** Reads only the signature, so a file of another format never reaches a decoder. */
export function detectExtension(content: Buffer): FileExtension | undefined {
  return SIGNATURES.find(({ signature }) => content.subarray(0, signature.length).equals(signature))
    ?.extension;
}

export function isCompletePdf(content: Buffer): boolean {
  return content.subarray(-PDF_TRAILER_BYTES).includes('%%EOF');
}
