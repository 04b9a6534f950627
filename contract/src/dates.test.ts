import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addDaysToDate,
  addMonthsToPeriod,
  countDaysBetween,
  getBangkokDate,
  getBangkokInstant,
  getBangkokPeriod,
  getBangkokTime,
} from './dates';

describe('getBangkokDate', () => {
  it.each([
    ['2027-01-11T16:59:59.999Z', '2027-01-11'],
    ['2027-01-11T17:00:00Z', '2027-01-12'],
  ])('puts %s on %s', (instant, expected) => {
    expect(getBangkokDate(instant)).toBe(expected);
  });
});

describe('getBangkokPeriod', () => {
  it('starts the year at midnight in Bangkok', () => {
    expect(getBangkokPeriod('2026-12-31T17:00:00Z')).toBe('2027-01');
  });
});

describe('getBangkokTime', () => {
  it('keeps a time that the host zone skips for daylight saving', () => {
    expect(getBangkokTime('2027-03-14T02:30:00+07:00')).toBe('02:30');
  });
});

describe('getBangkokInstant', () => {
  it('inverts getBangkokDate and getBangkokTime', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20_000_000, max: 40_000_000 }), (epochMinutes) => {
        const instant = new Date(epochMinutes * 60_000);
        expect(getBangkokInstant(getBangkokDate(instant), getBangkokTime(instant))).toEqual(instant);
      }),
      { seed: 20270105, numRuns: 1000 },
    );
  });
});

describe('addDaysToDate', () => {
  it.each([
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-01-02', -3, '2026-12-30'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });
});

describe('addMonthsToPeriod', () => {
  it('crosses a year', () => {
    expect(addMonthsToPeriod('2027-01', -1)).toBe('2026-12');
  });
});

describe('countDaysBetween', () => {
  it("counts whole days across the host zone's daylight saving change", () => {
    expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
  });
});
