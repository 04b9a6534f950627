import { i18n } from '@/locales/i18n';

import { formatEventWindow, getEventStatus } from './event-window';

const START = '2027-01-09T00:00:00+07:00';
const END = '2027-01-10T00:00:00+07:00';

it.each([
  [START, END, '2027-01-08T23:59:00+07:00', 'upcoming'],
  [START, END, START, 'in_progress'],
  [START, END, '2027-01-09T23:59:00+07:00', 'in_progress'],
  [START, END, END, 'ended'],
  [START, null, '2027-01-08T23:59:00+07:00', 'upcoming'],
  [START, null, END, 'started'],
  [null, END, START, 'in_progress'],
  [null, END, END, 'ended'],
  [null, null, START, null],
])('an event from %s to %s has at %s the status %s', (startsAt, endsAt, time, expectedStatus) => {
  expect(getEventStatus({ startsAt, endsAt }, new Date(time))).toBe(expectedStatus);
});

it.each([
  [START, '2027-01-09T23:59:00+07:00', 'Saturday 9 Jan 2027 00:00–23:59'],
  [START, END, '9 Jan 2027 00:00 – 10 Jan 2027 00:00'],
  [START, null, 'From 9 Jan 2027 00:00'],
  [null, END, 'Until 10 Jan 2027 00:00'],
  [null, null, null],
])('formats the window from %s to %s as %s', (startsAt, endsAt, expectedText) => {
  expect(formatEventWindow({ startsAt, endsAt }, i18n.getFixedT('en'), 'en')).toBe(expectedText);
});
