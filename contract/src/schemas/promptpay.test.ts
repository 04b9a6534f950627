import { describe, expect, it } from 'vitest';

import { promptPayInputSchema } from './promptpay';

describe('promptPayInputSchema', () => {
  it.each([
    { type: 'phone', id: '081-234-5678', expectedId: '0812345678' },
    { type: 'phone', id: '+66 81 234 5678', expectedId: '0812345678' },
    { type: 'phone', id: '+66 081 234 5678', expectedId: '0812345678' },
    { type: 'phone', id: '0066812345678', expectedId: '0812345678' },
    { type: 'phone', id: '(081) 234.5678', expectedId: '0812345678' },
    { type: 'phone', id: '๐๘๑๒๓๔๕๖๗๘', expectedId: '0812345678' },
    { type: 'phone', id: '066-012-3456', expectedId: '0660123456' },
    { type: 'tax_id', id: '1-2345-67890-12-1', expectedId: '1234567890121' },
    { type: 'tax_id', id: '0000000000001', expectedId: '0000000000001' },
    { type: 'tax_id', id: '0000000000060', expectedId: '0000000000060' },
    { type: 'e_wallet', id: '000 000 000 000 001', expectedId: '000000000000001' },
  ])('parses the $type id $id as $expectedId', ({ type, id, expectedId }) => {
    expect(promptPayInputSchema.parse({ type, id })).toEqual({ type, id: expectedId });
  });

  it.each([
    { type: 'phone', id: '', cause: '10-digit' },
    { type: 'phone', id: '02-123-4567', cause: '10-digit' },
    { type: 'phone', id: '123-4-56789-0', cause: '10-digit' },
    { type: 'phone', id: '1234567890121', cause: '10-digit' },
    { type: 'tax_id', id: '0812345678', cause: '13 digits' },
    { type: 'tax_id', id: '123456789012X', cause: '13 digits' },
    { type: 'tax_id', id: '1234567890122', cause: 'check digit' },
    { type: 'tax_id', id: '2134567890121', cause: 'check digit' },
    { type: 'e_wallet', id: '1234567890121', cause: '15 digits' },
  ])('refuses the $type id $id and names the cause', ({ type, id, cause }) => {
    const { error } = promptPayInputSchema.safeParse({ type, id });

    expect(error?.issues).toMatchObject([{ path: ['id'], message: expect.stringContaining(cause) }]);
  });

  it('refuses an unknown type', () => {
    const { error } = promptPayInputSchema.safeParse({ type: 'bank_account', id: '0000000000' });

    expect(error?.issues).toMatchObject([{ path: ['type'] }]);
  });
});
