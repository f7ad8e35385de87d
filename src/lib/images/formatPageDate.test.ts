import { expect, test } from 'vitest';

import { formatPageDate } from './formatPageDate';

test.each([
  ['2027-03-10T00:00', 'Today'],
  ['2027-03-09T23:59', 'Yesterday'],
  ['2027-03-04T12:00', 'Thursday'],
  ['2027-03-03T12:00', '3 March'],
  ['2026-12-31T12:00', '31 December 2026'],
  ['2027-03-12T12:00', '12 March'],
])('formatPageDate calls %s "%s" on 10 March 2027', (localTime, expected) => {
  const createdAt = new Date(localTime).toISOString();

  expect(formatPageDate(createdAt, new Date('2027-03-10T00:05'))).toBe(expected);
});
