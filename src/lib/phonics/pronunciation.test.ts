import { expect, test } from 'vitest';

import { findTestEntry } from '../../../test/support/findTestEntry';
import { findClosestEntry, getPronunciation } from './pronunciation';

test('getPronunciation omits silent letters and counts a doubled consonant once', async () => {
  expect(getPronunciation(await findTestEntry('cake'))).toBe('K EY K');
  expect(getPronunciation(await findTestEntry('rabbit'))).toBe('R AE B IH T');
});

test.each([
  ['R IY D', 0],
  ['R EH D', 1],
  ['R EH T', 1],
  ['R AY D', 0],
])('findClosestEntry maps %s to reading %i of "read"', async (pronunciation, expectedIndex) => {
  const entries = [await findTestEntry('read', 0), await findTestEntry('read', 1)];
  expect(findClosestEntry(entries, pronunciation)).toBe(entries[expectedIndex]);
});

test('findClosestEntry returns undefined for a word with no entries', () => {
  expect(findClosestEntry([], 'R EH D')).toBeUndefined();
});
