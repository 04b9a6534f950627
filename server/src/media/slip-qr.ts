import type { FastifyBaseLogger } from 'fastify';
import { slipVerify } from 'promptparse/validate';

import { decodeQrCodes } from './qr-decoder';

export interface SlipReference {
  bankCode: string;
  transactionRef: string;
}

// The lengths of the columns in `media` and `slips`.
const MAX_BANK_CODE_LENGTH = 10;
const MAX_TRANSACTION_REF_LENGTH = 100;

// promptparse loops forever on a negative field length, so it must never receive a "-".
const PAYLOAD_PATTERN = /^[0-9A-Za-z]+$/;

/** Returns `undefined` unless `payload` is a slip verification code with a valid CRC. */
export function parseSlipReference(payload: string): SlipReference | undefined {
  const fields = PAYLOAD_PATTERN.test(payload) ? slipVerify(payload) : null;
  if (!fields) return undefined;

  const { sendingBank: bankCode, transRef: transactionRef } = fields;
  const fitsColumns =
    bankCode.length <= MAX_BANK_CODE_LENGTH && transactionRef.length <= MAX_TRANSACTION_REF_LENGTH;
  return fitsColumns ? { bankCode, transactionRef } : undefined;
}

/** Never rejects: a slip is accepted without a reference. */
export async function readSlipReference(
  image: Buffer,
  logger: FastifyBaseLogger,
): Promise<SlipReference | undefined> {
  try {
    const payloads = await decodeQrCodes(image);
    return payloads.map(parseSlipReference).find((reference) => reference !== undefined);
  } catch (error) {
    logger.warn({ err: error }, 'The QR decoder failed; the slip is stored without a reference.');
    return undefined;
  }
}
