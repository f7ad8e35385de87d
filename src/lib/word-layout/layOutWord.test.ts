import fc from 'fast-check';
import { expect, test } from 'vitest';

import { layOutChunkTiles, layOutSoundTiles } from './layOutTiles';
import { layOutWord } from './layOutWord';
import { getLetterBoxes } from './letterBoxes';

const PHONE_AREA = { width: 366, height: 440 };
const ROUNDING_TOLERANCE = 1e-6;

function layOutSyllables(text: string, area = PHONE_AREA) {
  const syllables = text.split('|').map((syllable) => [...syllable]);
  return layOutWord(syllables, { area, hasDividers: true, hasMarkRow: true });
}

function getLineBoxes(layout) {
  return getLetterBoxes(layout, [...layout.cells.keys()]);
}

function getBoxTexts(boxes) {
  return boxes.map((box) => box.cells.map((cell) => cell.letter).join(''));
}

test('any word and its highlight fit the area, and lines break only between syllables', () => {
  const syllablesArbitrary = fc.array(fc.stringMatching(/^[a-zMW'-]{1,8}$/), { minLength: 1 });
  const areaArbitrary = fc.record({
    width: fc.integer({ min: 240, max: 1366 }),
    height: fc.integer({ min: 80, max: 900 }),
  });
  fc.assert(
    fc.property(syllablesArbitrary, areaArbitrary, (syllables, area) => {
      const layout = layOutSyllables(syllables.join('|'), area);
      expect(layout.width).toBeLessThanOrEqual(area.width + ROUNDING_TOLERANCE);
      expect(layout.height).toBeLessThanOrEqual(area.height + ROUNDING_TOLERANCE);
      for (const box of getLineBoxes(layout)) {
        expect(box.left).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
        expect(box.left + box.width).toBeLessThanOrEqual(layout.width + ROUNDING_TOLERANCE);
      }
      const lineIndexes = layout.cells.map((cell) => cell.lineIndex);
      for (const syllable of syllables) {
        expect(new Set(lineIndexes.splice(0, syllable.length)).size).toBe(1);
      }
    }),
  );
});

test('a word fills the width of a phone on one line', () => {
  const layout = layOutSyllables('re|plied');
  expect(layout.label).toBe('re | plied');
  expect(layout.lineWidths).toHaveLength(1);
  expect(layout.width).toBeGreaterThan(0.98 * PHONE_AREA.width);
});

test('a long word wraps rather than becoming small, and keeps each divider', () => {
  const layout = layOutSyllables('grand|moth|er');
  expect(getBoxTexts(getLineBoxes(layout))).toEqual(['grand', 'mother']);
  expect(layout.fontSize).toBeGreaterThanOrEqual(64);
  expect(layout.dividers).toHaveLength(2);
});

test('progress runs from 0 to 1 through the lines of a wrapped word', () => {
  const [first, second] = getLineBoxes(layOutSyllables('grand|moth|er'));
  expect(first.startProgress).toBeCloseTo(0);
  expect(second.startProgress).toBeCloseTo(first.endProgress);
  expect(second.endProgress).toBeCloseTo(1);
});

test('a split digraph has a box for each of its letters', () => {
  expect(getBoxTexts(getLetterBoxes(layOutSyllables('shine'), [2, 4]))).toEqual(['i', 'e']);
});

test('chunk tiles wrap, and the sound tiles of one syllable do not', () => {
  const texts = ['s', 't', 'r', 'e', 'ng', 'th'];
  expect(layOutChunkTiles(texts, PHONE_AREA).lines).toHaveLength(2);
  expect(layOutSoundTiles(texts, PHONE_AREA).lines).toEqual([[0, 1, 2, 3, 4, 5]]);
});
