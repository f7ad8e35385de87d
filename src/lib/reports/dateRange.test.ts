import { hoursToMilliseconds } from 'date-fns';
import { afterEach, expect, test, vi } from 'vitest';

import { countDays, formatDateRange, getRecentRange, getTimeInterval } from './dateRange';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00:00Z', 23],
  ['Europe/London', '2027-10-31', '2027-10-30T23:00:00Z', 25],
  ['America/New_York', '2027-03-14', '2027-03-14T05:00:00Z', 23],
  // Clocks change at midnight here, so the day starts at 01:00.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00Z', 23],
  ['Pacific/Auckland', '2027-01-07', '2027-01-06T11:00:00Z', 24],
])('getTimeInterval in %s: %s starts at %s and lasts %i hours', (timeZone, date, start, hours) => {
  vi.stubEnv('TZ', timeZone);
  expect(getTimeInterval({ from: date, to: date })).toEqual({
    start: new Date(start),
    end: new Date(Date.parse(start) + hoursToMilliseconds(hours) - 1),
  });
});

test.each([
  ['2027-03-29T23:30:00Z', 7, { from: '2027-03-24', to: '2027-03-30' }],
  ['2027-11-01T23:30:00Z', 7, { from: '2027-10-26', to: '2027-11-01' }],
  ['2027-03-31T12:00:00Z', 90, { from: '2027-01-01', to: '2027-03-31' }],
])('at %s, the last %i days span a daylight-saving change', (now, dayCount, expected) => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(getRecentRange(dayCount, new Date(now))).toEqual(expected);
  expect(countDays(expected)).toBe(dayCount);
});

test.each([
  ['2027-01-07', '2027-01-07', '7 Jan'],
  ['2027-01-01', '2027-01-07', '1–7 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
  ['2026-12-01', '2026-12-31', '1–31 Dec 2026'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formatDateRange(%s, %s) in 2027 is %s', (from, to, expected) => {
  expect(formatDateRange({ from, to }, new Date(2027, 5, 1))).toBe(expected);
});
