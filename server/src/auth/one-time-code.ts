import { randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPT_COUNT } from '@hongdee/contract/limits';
import { addMinutes } from 'date-fns/addMinutes';

import type { CodeColumns } from '../database/tables/accounts';

import { computeKeyedHash } from './keyed-hash';

interface GeneratedCode {
  code: string;
  codeColumns: CodeColumns;
}

function hashCode(secret: string, email: string, code: string): Buffer {
  return computeKeyedHash(secret, 'one-time-code', `${email}:${code}`);
}

export function generateCode(secret: string, email: string, digitCount: number, now: Date): GeneratedCode {
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  return {
    code,
    codeColumns: {
      codeHash: hashCode(secret, email, code),
      codeExpiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
      attemptCount: 0,
    },
  };
}

/** A code expires with time, and also when its attempts are used up. */
export function isCodeExpired({ codeExpiresAt, attemptCount }: CodeColumns, now: Date): boolean {
  return codeExpiresAt <= now || attemptCount >= MAX_CODE_ATTEMPT_COUNT;
}

export function isCodeCorrect(
  secret: string,
  row: { email: string; codeHash: Buffer },
  code: string,
): boolean {
  return timingSafeEqual(row.codeHash, hashCode(secret, row.email, code));
}
