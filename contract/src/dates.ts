// Calendar rules in Bangkok time. A "date" is YYYY-MM-DD, a "period" is YYYY-MM and a "time" is HH:mm.
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

// Thailand has no daylight saving time. A zone name would need `Intl`, which differs by OS on Hermes.
const BANGKOK_OFFSET = '+07:00';
const BANGKOK_OFFSET_HOURS = 7;

/** A `Date` or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;

export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns YYYY-MM-DDTHH:mm by UTC arithmetic: `formatInTimeZone` shifts a time that the host zone skips. */
function getBangkokDateTime(instant: Instant): string {
  return addHours(instant, BANGKOK_OFFSET_HOURS).toISOString().slice(0, 16);
}

export function getBangkokDate(instant: Instant): string {
  return getBangkokDateTime(instant).slice(0, 10);
}

export function getBangkokPeriod(instant: Instant): string {
  return getBangkokDateTime(instant).slice(0, 7);
}

export function getBangkokTime(instant: Instant): string {
  return getBangkokDateTime(instant).slice(11);
}

export function getBangkokInstant(date: string, time: string): Date {
  return fromZonedTime(`${date}T${time}`, BANGKOK_OFFSET);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function addMonthsToPeriod(period: string, monthCount: number): string {
  return format(addMonths(parseISO(period), monthCount), 'yyyy-MM');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
