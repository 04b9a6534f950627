import { describe, expect, it } from 'vitest';

import { formatDate, formatDateTime, formatPeriod } from './date-format';

describe('formatDate', () => {
  it.each([
    ['2027-01-11', 'th', '11 ม.ค. 2570'],
    ['2024-02-29', 'th', '29 ก.พ. 2567'],
    ['2027-01-01', 'en', '1 Jan 2027'],
  ])('formats %s in %s as %s', (date, locale, expected) => {
    expect(formatDate(date, locale)).toBe(expected);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['th', 'มกราคม 2570'],
    ['en', 'January 2027'],
  ])('formats 2027-01 in %s as %s', (locale, expected) => {
    expect(formatPeriod('2027-01', locale)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  it.each([
    ['th', '1 ม.ค. 2570 00:05 น.'],
    ['en', '1 Jan 2027 00:05'],
  ])('shows Bangkok time in %s', (locale, expected) => {
    expect(formatDateTime('2026-12-31T17:05:00Z', locale)).toBe(expected);
  });
});
