import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeWord } from './decodeWord';
import { BLANK } from './frames';

/** One certain symbol per frame; "_" is the blank. */
function createFrames(path) {
  return [...path].map((symbol) => new Map([[symbol === '_' ? BLANK : symbol, 1]]));
}

test.each([
  ['merges repeated frames', 'ccaatt', 2, 'cat'],
  ['keeps letters doubled across a blank', 'mo_on', 1, 'moon'],
  ['returns only the word at the anchor', 'he owl sa', 4, 'owl'],
  ['trims quotation marks and keeps an apostrophe', "'it's'", 1, "it's"],
  ['trims a leading dash and keeps a final hyphen', '-beau-', 1, 'beau-'],
])('decodeWord %s', (_, path, anchorIndex, expected) => {
  expect(decodeWord(createFrames(path), anchorIndex)).toEqual(new Map([[expected, 1]]));
});

test('decodeWord equals the sum over every CTC path', () => {
  const symbolPair = fc.shuffledSubarray(['a', 'b', BLANK, ' '], { minLength: 2, maxLength: 2 });
  const symbolPairs = fc.array(symbolPair, { minLength: 2, maxLength: 2 });
  const toFrame = ([first, second]) =>
    new Map([
      [first, 0.75],
      [second, 0.25],
    ]);
  fc.assert(
    fc.property(symbolPairs, symbolPairs, (before, after) => {
      const frames = [...before.map(toFrame), ...createFrames('x'), ...after.map(toFrame)];
      const expected = new Map();
      function visitPaths(path, probability) {
        if (path.length < frames.length) {
          frames[path.length].forEach((factor, symbol) =>
            visitPaths([...path, symbol], probability * factor),
          );
          return;
        }
        const text = path.filter((symbol, index) => symbol !== path[index - 1]).join('');
        const word = text.split(' ').find((candidate) => candidate.includes('x'));
        expected.set(word, (expected.get(word) ?? 0) + probability);
      }
      visitPaths([], 1);
      expect(decodeWord(frames, before.length)).toEqual(expected);
    }),
  );
});
