import { z } from 'zod';

import { MAX_BILL_LINE_COUNT, MAX_METER_READING, MAX_UNIT_RATE } from '../limits';

import {
  amountSchema,
  createNonNegativeDecimalSchema,
  idSchema,
  mediaKeySchema,
  nameInputSchema,
  signedAmountInputSchema,
} from './common';

const billLineKindSchema = z.enum(['rent', 'water', 'electricity', 'other']);
export type BillLineKind = z.input<typeof billLineKindSchema>;

export const billLineSchema = z.object({
  id: idSchema,
  billId: idSchema,
  kind: billLineKindSchema,
  label: z.string(),
  meterPrev: z.string().nullable(),
  meterCurr: z.string().nullable(),
  units: z.string().nullable(),
  unitRate: z.string().nullable(),
  amount: amountSchema,
  meterPhotoKey: mediaKeySchema.nullable(),
});
export type BillLine = z.input<typeof billLineSchema>;

const quantityInputSchema = createNonNegativeDecimalSchema({ decimalPlaces: 3, maxValue: MAX_METER_READING });

const billLineInputSchema = z.strictObject({
  kind: billLineKindSchema,
  label: nameInputSchema,
  meterPrev: quantityInputSchema.nullish(),
  meterCurr: quantityInputSchema.nullish(),
  units: quantityInputSchema
    .nullish()
    .describe('Overrides meterCurr − meterPrev, after a rollover or replacement.'),
  unitRate: createNonNegativeDecimalSchema({ decimalPlaces: 4, maxValue: MAX_UNIT_RATE }).nullish(),
  amount: signedAmountInputSchema
    .nullish()
    .describe('Overrides units × unitRate, for a minimum or flat charge.'),
  meterPhotoKey: mediaKeySchema.nullish(),
});
export type BillLineInput = z.output<typeof billLineInputSchema>;

export const billLinesInputSchema = z.array(billLineInputSchema).min(1).max(MAX_BILL_LINE_COUNT);
