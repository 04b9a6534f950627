// Field schemas that features share. `z.input` of a schema is its JSON form; `z.output` is the server's form.
import { z } from 'zod';

import { BUDDHIST_YEAR_OFFSET } from '../date-format';
import { ERROR_STATUS_CODES, type ErrorCode } from '../errors';
import {
  allowBlank,
  AMOUNT_FORMAT,
  type DecimalFormat,
  type InputError,
  type InputParser,
  parseDecimal,
  parseName,
  parsePhone,
  parsePositiveAmount,
  parseText,
} from '../input';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_REASON_LENGTH } from '../limits';

function describeInputError({ code, limit }: InputError): string {
  const messages = {
    required: 'Must not be blank.',
    tooShort: `Must have at least ${limit} characters.`,
    tooLong: `Must have at most ${limit} characters.`,
    emailInvalid: 'Must be an e-mail address.',
    phoneInvalid: 'Must be a Thai phone number, or a foreign one that starts with "+".',
    digitCountInvalid: `Must have exactly ${limit} digits.`,
    numberInvalid: 'Must be a decimal number.',
    separatorAmbiguous:
      'The separators are ambiguous; use "," for thousands and "." for decimals, as in 4,500.50.',
    tooManyDecimalPlaces: `Must have at most ${limit} decimal places.`,
    notPositive: 'Must be greater than 0.',
    tooLarge: `Must be at most ${limit}.`,
  };
  return messages[code];
}

const MAX_MARK_RUN_LENGTH = 1000;

/**
 * NFC normalization takes time quadratic in the length of a run of combining marks. Control characters
 * do not end a run, because `normalizeText` removes them first.
 */
function isSafeToNormalize(input: string): boolean {
  const markRuns = input.match(/[\p{M}\p{C}]+/gu) ?? [];
  return markRuns.every((markRun) => markRun.length <= MAX_MARK_RUN_LENGTH);
}

function parseInput<Value>(input: string, parse: InputParser<Value>, context: z.RefinementCtx): Value {
  if (!isSafeToNormalize(input)) {
    context.addIssue(`Must have at most ${MAX_MARK_RUN_LENGTH} consecutive combining or control characters.`);
    return z.NEVER;
  }
  const result = parse(input);
  if (!result.error) return result.value;
  context.addIssue({ code: 'custom', message: describeInputError(result.error) });
  return z.NEVER;
}

export function createInputSchema<Value>(parse: InputParser<Value>): z.ZodType<Value, string> {
  return z.string().transform((input, context) => parseInput(input, parse, context));
}

export function createTextSchema(maxLength: number): z.ZodType<string, string> {
  return createInputSchema((input) => parseText(input, maxLength)).meta({ minLength: 1, maxLength });
}

type DecimalInputSchema = z.ZodType<string, string | number>;

// More places than any field keeps, and fewer than floating-point error reaches at the largest reading.
const JSON_NUMBER_DECIMAL_PLACES = 6;

/** Drops the floating-point error of a JSON number: `135.1 - 120` arrives as 15.099999999999994. */
function convertToDecimalText(input: string | number): string {
  return typeof input === 'number' ? input.toFixed(JSON_NUMBER_DECIMAL_PLACES) : input;
}

function createNumericInputSchema(parse: InputParser): DecimalInputSchema {
  return z
    .union([z.string(), z.number()], 'Must be a decimal number, as a string or a number.')
    .transform((input, context) => parseInput(convertToDecimalText(input), parse, context));
}

export function createNonNegativeDecimalSchema(format: DecimalFormat): DecimalInputSchema {
  return createNumericInputSchema((input) => parseDecimal(input, format)).refine(
    (value) => !value.startsWith('-'),
    'Must not be negative.',
  );
}

export const signedAmountInputSchema = createNumericInputSchema((input) =>
  parseDecimal(input, AMOUNT_FORMAT),
);
export const nonNegativeAmountInputSchema = createNonNegativeDecimalSchema(AMOUNT_FORMAT);
export const positiveAmountInputSchema = createNumericInputSchema(parsePositiveAmount);
export const nameInputSchema = createInputSchema(parseName);
export const phoneInputSchema = createInputSchema(allowBlank(parsePhone)).nullable();
export const reasonInputSchema = createTextSchema(MAX_REASON_LENGTH);

export const amountSchema = z
  .string()
  .meta({ description: 'Baht with two decimal places.', example: '270.00' });
export const idSchema = z.guid().toLowerCase();
export const mediaKeySchema = z
  .string()
  .regex(/^[\w./-]{1,100}$/, 'Must be the key that an upload returned.');

const MIN_YEAR = 1990;
const MAX_YEAR = 2200;

/** Checks the year at the start of an ISO 8601 `value`, and names a Buddhist year as the cause. */
function checkYear(value: string, context: z.RefinementCtx): void {
  if (!/^\d{4}-/.test(value)) return;

  const year = Number(value.slice(0, 4));
  const gregorianYear = year - BUDDHIST_YEAR_OFFSET;
  if (gregorianYear >= MIN_YEAR && gregorianYear <= MAX_YEAR) {
    context.addIssue(`Year ${year} is a Buddhist year; send the Gregorian year ${gregorianYear}.`);
  } else if (year < MIN_YEAR || year > MAX_YEAR) {
    context.addIssue(`Year ${year} is outside ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
}

export const dateSchema = z.iso
  .date('Must be a calendar date of the form YYYY-MM-DD.')
  .superRefine(checkYear);
export const periodSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Must have the form YYYY-MM.')
  .superRefine(checkYear);
/** ISO 8601 allows a time without seconds, and the offsets `+07` and `+0700`. zod accepts only RFC 3339. */
function convertToRfc3339(timestamp: string): string {
  const match = /^(.{10}T\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/.exec(timestamp);
  if (!match) return timestamp;

  const [, dateAndTime, seconds = ':00', offsetHours, offsetMinutes = '00'] = match;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  return `${dateAndTime}${seconds}${offset}`;
}

const timestampTextSchema = z
  .string()
  .overwrite(convertToRfc3339)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Must be a timestamp with an offset, as in 2027-01-05T10:00:00+07:00.',
    }),
  )
  .superRefine(checkYear);

export const timestampSchema = z.codec(timestampTextSchema, z.date(), {
  decode: (timestamp) => new Date(timestamp),
  encode: (date) => date.toISOString(),
});

export const deletedAtSchema = timestampSchema
  .nullable()
  .describe('Null, except in the reply to a repeated create of a resource that was since deleted.');

export const idParamsSchema = z.object({ id: idSchema });
/** For a route that takes no values, where ignoring one such as `amount` would mislead the caller. */
export const emptyBodySchema = z.strictObject({}).nullish();
export const noContentSchema = z.null().describe('No content');

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message per invalid field, keyed by its path.'),
});
export type ErrorResponse = z.input<typeof errorResponseSchema>;
