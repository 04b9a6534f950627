import { z } from 'zod';

import { normalizeCode } from '../input';

export const promptPaySchema = z.object({
  type: z.enum(['phone', 'tax_id', 'e_wallet']),
  id: z.string().max(40),
});
export type PromptPay = z.input<typeof promptPaySchema>;

/** The 13th digit of a Thai tax or national id is a modulo-11 checksum of the first 12. */
function hasValidCheckDigit(taxId: string): boolean {
  const digits = Array.from(taxId, Number);
  const weightedSum = digits.slice(0, 12).reduce((sum, digit, index) => sum + digit * (13 - index), 0);
  return (11 - (weightedSum % 11)) % 10 === digits[12];
}

function normalizePromptPay({ type, id }: PromptPay): PromptPay {
  const digits = normalizeCode(id).replace(/[().]/g, '');
  return { type, id: type === 'phone' ? digits.replace(/^(\+|00)?660?(?=\d{9}$)/, '0') : digits };
}

function findPromptPayError({ type, id }: PromptPay): string | null {
  switch (type) {
    case 'phone':
      return /^0\d{9}$/.test(id) ? null : 'A phone id must be a 10-digit Thai mobile number.';
    case 'e_wallet':
      return /^\d{15}$/.test(id) ? null : 'An e_wallet id must have 15 digits.';
    case 'tax_id':
      if (!/^\d{13}$/.test(id)) return 'A tax_id must have 13 digits.';
      return hasValidCheckDigit(id) ? null : 'The check digit of the tax_id is wrong.';
  }
}

export const promptPayInputSchema = promptPaySchema
  .transform(normalizePromptPay)
  .superRefine((promptPay, context) => {
    const message = findPromptPayError(promptPay);
    if (message) context.addIssue({ code: 'custom', path: ['id'], message });
  });
