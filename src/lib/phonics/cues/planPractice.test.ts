import { expect, test } from 'vitest';

import { findTestEntry } from '../../../../test/support/findTestEntry';
import { planPracticeParts, SILENT_PART_INDEX, splitIntoTiles } from './planPractice';

test.each([
  ['sunshine', true, 'sun:0 shine:1'],
  ['night', true, 'n:0 igh:1 t:2'],
  ['night', false, 'n:0 i:1 g:2 h:3 t:4'],
  ['cake', true, 'c:0 a:1 k:2 e:1'],
  ["it's", true, "i:0 t:1 ' s:2"],
])('"%s" with phonogramsAsUnit %s has the tiles %s', async (word, phonogramsAsUnit, expected) => {
  const tiles = splitIntoTiles(
    word,
    planPracticeParts(await findTestEntry(word), phonogramsAsUnit),
  );
  const labels = tiles.map(({ text, partIndex }) =>
    partIndex === SILENT_PART_INDEX ? text : `${text}:${partIndex}`,
  );
  expect(labels.join(' ')).toBe(expected);
});

test.each(['I', 'a', 'eye', 'the'])(
  '"%s" has no part, since its first sound says the word',
  async (word) => {
    expect(planPracticeParts(await findTestEntry(word), true)).toEqual([]);
  },
);
