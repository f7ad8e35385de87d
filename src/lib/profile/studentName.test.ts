import { expect, test } from 'vitest';

import { getInitial, isolateName, studentNameSchema } from './studentName';

test.each([
  ['  Mia\u00a0', 'Mia'],
  ['Mary\t\n Jane', 'Mary Jane'],
  ['Luci\u0301a', 'Lucía'],
  ['محمد', 'محمد'],
  ['美', '美'],
  ['कि'.repeat(20), 'कि'.repeat(20)],
  ['👩‍🚀'.repeat(20), '👩‍🚀'.repeat(20)],
])('studentNameSchema reads %j as %j', (input, expected) => {
  expect(studentNameSchema.parse(input)).toBe(expected);
});

test.each(['', '   ', '\u200b', 'x'.repeat(21), `a${'\u0301'.repeat(400)}`])(
  'studentNameSchema rejects input %#',
  (input) => {
    expect(studentNameSchema.safeParse(input).success).toBe(false);
  },
);

test.each([
  ['élodie', 'É'],
  ['किरण', 'कि'],
  ['👩‍🚀 Sam', '👩‍🚀'],
])('getInitial of %j is the whole grapheme %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test.each([
  ['Mia', 'Mia'],
  ['किरण', 'किरण'],
  ['عمر', '\u200eعمر\u200e'],
  ['שרה', '\u200eשרה\u200e'],
])('isolateName marks %j only if it is written right to left', (name, expected) => {
  expect(isolateName(name)).toBe(expected);
});
