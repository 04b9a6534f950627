import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createSlipImage } from '@hongdee/dev/fixtures/slip-image';
import { pino } from 'pino';
import { withCrcTag } from 'promptparse';
import { anyId, slipVerify } from 'promptparse/generate';
import QRCode from 'qrcode';
import { describe, expect, it, vi } from 'vitest';

import { decodeQrCodes } from './qr-decoder';
import { parseSlipReference, readSlipReference } from './slip-qr';

vi.mock('./qr-decoder', { spy: true });

const REFERENCE = { bankCode: '004', transactionRef: 'SAMPLE0001' };
const PAYLOAD = slipVerify({ sendingBank: REFERENCE.bankCode, transRef: REFERENCE.transactionRef });

describe('parseSlipReference', () => {
  it('returns the bank code and the transaction reference', () => {
    expect(parseSlipReference(PAYLOAD)).toEqual(REFERENCE);
  });

  it.each([
    { name: 'a wrong CRC', payload: PAYLOAD.replace('SAMPLE0001', 'SAMPLE0002') },
    { name: 'a payment code', payload: anyId({ type: 'MSISDN', target: '0000000000' }) },
    { name: 'a URL', payload: 'https://example.com' },
    { name: 'an overlong bank code', payload: slipVerify({ sendingBank: '0'.repeat(11), transRef: 'A1' }) },
    { name: 'a negative field length', payload: withCrcTag('000000-4', '91') },
  ])('ignores $name', ({ payload }) => {
    expect(parseSlipReference(payload)).toBeUndefined();
  });
});

describe('readSlipReference', () => {
  it('returns no reference when the decoder fails', async () => {
    const image = await createSlipImage({ ...REFERENCE, amount: '5654' });
    vi.mocked(decodeQrCodes).mockRejectedValueOnce(new Error('The worker exited.'));

    expect(await readSlipReference(image, pino({ enabled: false }))).toBeUndefined();
  });
});

describe('decodeQrCodes', () => {
  it('decodes under the tsx loader and lets the process exit', async () => {
    const image = await QRCode.toBuffer(PAYLOAD);
    const script = `
      const { decodeQrCodes } = await import('./qr-decoder.ts');
      console.log(...(await decodeQrCodes(Buffer.from(process.argv[1], 'hex'))));`;

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '--eval', script, image.toString('hex')],
      { cwd: import.meta.dirname, timeout: 30_000 },
    );

    expect(stdout.trim()).toBe(PAYLOAD);
  });
});
