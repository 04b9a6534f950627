// Parsers for typed input. The app's forms and the API's schemas both call them.
import Big from 'big.js';
import { validate as isEmailAddress } from 'email-validator';

import {
  MAX_AMOUNT,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_REPAIR_DESCRIPTION_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_REPAIR_DESCRIPTION_LENGTH,
} from './limits';

export type InputErrorCode =
  | 'required'
  | 'tooShort'
  | 'tooLong'
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'digitCountInvalid'
  | 'numberInvalid'
  | 'separatorAmbiguous'
  | 'tooManyDecimalPlaces'
  | 'notPositive'
  | 'tooLarge';

export interface InputError {
  code: InputErrorCode;
  /** The length, digit count or maximum that the input violates. */
  limit?: number | string;
}

export type ParseResult<Value> = { value: Value; error?: never } | { value?: never; error: InputError };

export type InputParser<Value = string> = (input: string) => ParseResult<Value>;

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const CONTROL_CHARACTERS_AND_LONE_SURROGATES = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
const SPACES_AND_DASHES = /[\s\u2010-\u2015-]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text`, converts line breaks to LF and removes the control and invisible characters that pasting adds. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS_AND_LONE_SURROGATES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) => String(THAI_DIGITS.indexOf(digit)));
}

/** Normalizes a property code, e-mailed code or account number: `" ab-c ๑๒๓"` becomes `"ABC123"`. */
export function normalizeCode(input: string): string {
  return convertThaiDigits(normalizeText(input)).replace(SPACES_AND_DASHES, '').toUpperCase();
}

function checkLength(text: string, minLength: number, maxLength: number): ParseResult<string> {
  const length = countCodePoints(text);
  if (length === 0) return { error: { code: 'required' } };
  if (length < minLength) return { error: { code: 'tooShort', limit: minLength } };
  if (length > maxLength) return { error: { code: 'tooLong', limit: maxLength } };
  return { value: text };
}

export function parseText(input: string, maxLength: number): ParseResult<string> {
  return checkLength(normalizeText(input), 1, maxLength);
}

/** Parses a one-line name: each run of white space becomes one space. */
export function parseName(input: string): ParseResult<string> {
  return parseText(normalizeText(input).replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function parseRepairDescription(input: string): ParseResult<string> {
  return checkLength(normalizeText(input), MIN_REPAIR_DESCRIPTION_LENGTH, MAX_REPAIR_DESCRIPTION_LENGTH);
}

/** Keeps spaces. NFC makes the same characters from different keyboards compare equal. */
function normalizePassword(input: string): string {
  return input.normalize('NFC');
}

export function parseNewPassword(input: string): ParseResult<string> {
  return checkLength(normalizePassword(input), MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
}

/** Has no minimum length, so a short password is reported as wrong and not as invalid. */
export function parseExistingPassword(input: string): ParseResult<string> {
  return checkLength(normalizePassword(input), 1, MAX_PASSWORD_LENGTH);
}

export function parseEmail(input: string): ParseResult<string> {
  const result = parseText(input.toLowerCase(), MAX_EMAIL_LENGTH);
  if (result.error) return result;
  return isEmailAddress(result.value) ? result : { error: { code: 'emailInvalid' } };
}

/** Returns a Thai number in national form (`0812345678`) and a foreign number in E.164 form. */
export function parsePhone(input: string): ParseResult<string> {
  const phone = normalizeCode(input)
    .replace(/[().]/g, '')
    .replace(/^(\+|00)?660?/, '0');
  const isThaiNumber = /^0([2-57]\d{7}|[689]\d{8})$/.test(phone);
  const isForeignNumber = /^\+[1-9]\d{7,14}$/.test(phone);
  return isThaiNumber || isForeignNumber ? { value: phone } : { error: { code: 'phoneInvalid' } };
}

export function parseDigitCode(input: string, digitCount: number): ParseResult<string> {
  const code = normalizeCode(input);
  const isValid = /^\d+$/.test(code) && code.length === digitCount;
  return isValid ? { value: code } : { error: { code: 'digitCountInvalid', limit: digitCount } };
}

export interface DecimalFormat {
  decimalPlaces: number;
  /** The largest absolute value. */
  maxValue: string;
}

export const AMOUNT_FORMAT: DecimalFormat = { decimalPlaces: 2, maxValue: MAX_AMOUNT };

const TYPOGRAPHIC_MINUS_SIGNS = /[\u2013\u2212]/g;
const CURRENCY_PREFIX = /^(-?)\s*(?:฿|THB)\s*/i;
const CURRENCY_SUFFIX = /(\.-)?\s*(฿|บาทถ้วน|บาท|บ\.?|THB|baht)?$/i;
const DECIMAL_PATTERN = /^-?(\d+|[1-9]\d{0,2}([,\s]\d{3})+)?(\.\d*)?$/;
const MAX_DECIMAL_INPUT_LENGTH = 40;

/** Removes marks at the two ends only: `4500บาท50` must not become 450050. */
function removeCurrencyMarks(text: string): string {
  return text.replace(CURRENCY_PREFIX, '$1').replace(CURRENCY_SUFFIX, '');
}

/** Parses `4,500.50`, `฿4500`, `4500.-` or `๔๕๐๐ บาท`. It never rounds and never guesses a separator. */
export function parseDecimal(input: string, { decimalPlaces, maxValue }: DecimalFormat): ParseResult<string> {
  const result = parseText(input, MAX_DECIMAL_INPUT_LENGTH);
  if (result.error) return result;

  const text = removeCurrencyMarks(convertThaiDigits(result.value).replace(TYPOGRAPHIC_MINUS_SIGNS, '-'));
  if (!/\d/.test(text) || !/^-?[\d.,\s]+$/.test(text)) return { error: { code: 'numberInvalid' } };
  if (!DECIMAL_PATTERN.test(text)) return { error: { code: 'separatorAmbiguous' } };

  const value = new Big(text.replace(/[,\s]/g, ''));
  const mayUseDotForThousands = decimalPlaces < 3 && /^-?[1-9]\d{0,2}\.\d{3}$/.test(text);
  if (mayUseDotForThousands) return { error: { code: 'separatorAmbiguous' } };
  if (!value.eq(value.round(decimalPlaces))) {
    return { error: { code: 'tooManyDecimalPlaces', limit: decimalPlaces } };
  }
  if (value.abs().gt(maxValue)) return { error: { code: 'tooLarge', limit: maxValue } };
  return { value: value.toFixed(decimalPlaces) };
}

export function parsePositiveAmount(input: string): ParseResult<string> {
  const result = parseDecimal(input, AMOUNT_FORMAT);
  if (result.error) return result;
  return new Big(result.value).gt(0) ? result : { error: { code: 'notPositive' } };
}

/** Wraps `parse` for an optional field: blank input gives `null`. */
export function allowBlank<Value>(parse: InputParser<Value>): InputParser<Value | null> {
  return (input) => (normalizeText(input) === '' ? { value: null } : parse(input));
}
