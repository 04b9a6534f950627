// JavaScript, because a worker thread would need its own instance of the TypeScript loader.
import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, zxing-wasm downloads its binary from a CDN.
const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary } });

/**
 * @param {Uint8Array} image
 * @returns {Promise<string[]>}
 */
export default async function readQrPayloads(image) {
  const barcodes = await readBarcodes(image, { formats: ['QRCode'], tryInvert: false });
  return barcodes.map((barcode) => barcode.text);
}
