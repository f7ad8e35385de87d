import { expect, test } from 'vitest';

import { chooseWord } from './chooseWord';
import { loadLexicon } from './lexicon';

const lexicon = await loadLexicon();

function chooseFrom(...readings) {
  return chooseWord(
    readings.map((spellings) => new Map(Object.entries(spellings))),
    lexicon,
  );
}

test.each([
  ['house', { hcuse: 0.6, house: 0.4 }],
  ['field', { feld: 0.9, field: 0.1 }],
  ['flour', { four: 0.6, flour: 0.4 }],
  ["I'm", { "l'm": 1 }],
  ["don't", { dont: 1 }],
  ['look', { l00k: 1 }],
])('chooseWord settles a doubtful reading as %s', (expected, spellings) => {
  expect(chooseFrom(spellings).text).toBe(expected);
});

test.each([
  ['Lory', { Lory: 0.98, Lord: 0.02 }],
  ['Feld', { Feld: 0.98, Field: 0.02 }],
  ['Whaaat', { Whaaat: 0.5, Whaat: 0.3, What: 0.2 }],
  ['Ian', { Ian: 1 }],
  ['fight', { fight: 1 }],
  ['well', { well: 1 }],
  ['shell', { shell: 1 }],
  ['shed', { shed: 1 }],
  ['ill', { ill: 1 }],
  ['90', { 90: 1 }],
  ['10th', { '10th': 1 }],
])('chooseWord keeps a clear reading of %s', (expected, spellings) => {
  expect(chooseFrom(spellings).text).toBe(expected);
});

test.each([
  ['shif', { shif: 0.55, shit: 0.45 }],
  ['duck', { duck: 0.3, fuck: 0.7 }],
])('chooseWord prefers %s to a doubtful obscenity', (expected, spellings) => {
  expect(chooseFrom(spellings).text).toBe(expected);
});

test('chooseWord counts spellings that differ in case as one word', () => {
  expect(chooseFrom({ Sun: 0.75, sun: 0.25 })).toEqual({ text: 'Sun', support: 1, posterior: 1 });
});

test('chooseWord takes the majority of readings, with a posterior that shows the doubt', () => {
  const { text, posterior } = chooseFrom({ hat: 1 }, { bat: 1 }, { bat: 1 });
  expect(text).toBe('bat');
  expect(posterior).toBeLessThan(0.8);
});
