import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import * as assets from '../../../assets/dictionary';
import * as speechAssets from '../../../assets/speech';
import { describeEntry } from '../../../bench/dictionary/describeEntry';
import { createDictionary } from './createDictionary';

const dictionary = createDictionary();

async function findWords(input) {
  return (await dictionary.findEntries(input)).map((entry) => entry.word);
}

describe('findEntries', () => {
  test('returns the whole record', async () => {
    expect(await dictionary.findEntries('cakes')).toEqual([
      {
        word: 'cakes',
        lemma: 'cake',
        isName: false,
        syllables: ['cakes'],
        syllableSpeechTexts: [expect.stringMatching(/\w/)],
        units: [
          [
            { grapheme: 'c', phoneme: 'K', isPhonogram: false },
            { grapheme: 'a', phoneme: 'EY', isPhonogram: false },
            { grapheme: 'k', phoneme: 'K', isPhonogram: false },
            { grapheme: 'e', phoneme: '', isPhonogram: false, linkedUnitIndex: 1 },
            { grapheme: 's', phoneme: 'S', isPhonogram: false },
          ],
        ],
      },
    ]);
  });

  test.each([
    ['NIGHT', 'night'],
    ['“Night,”', 'night'],
    ['  night \n', 'night'],
    ['—night²', 'night'],
    ['ﬁsh', 'fish'],
    ['café', 'cafe'],
    ['nai\u0308ve', 'naive'],
    ['encyclopædia', 'encyclopaedia'],
    ['rab\u00adbit\u200b', 'rabbit'],
    ['don’t', "don't"],
    ['dogs’', 'dogs'],
    ['Mr.', 'Mr'],
    ['i', 'I'],
    ['london', 'London'],
    ['Will', 'will'],
    ['constructor', 'constructor'],
    ['myster-ious', 'mysterious'],
    ['car-\npet', 'carpet'],
    ["gi-ant's", "giant's"],
    ["jack-o'-lantern", 'jack-o-lantern'],
    ['co-op', 'co-op'],
    ['merry‐go‐round', 'merry-go-round'],
  ])('reads %j as %s, which finds the same entry again', async (input, word) => {
    expect(await findWords(input)).toEqual([word]);
    expect(await dictionary.findEntries(word)).toEqual(await dictionary.findEntries(input));
  });

  test.each([
    ["dog's", { lemma: 'dog', syllables: "dog's", phonemes: 'D AO G Z' }],
    ["cat's", { lemma: 'cat', phonemes: 'K AE T S' }],
    ["fox's", { lemma: 'fox', syllables: "fox|'s", phonemes: 'F AA K S IH Z' }],
    ["children's", { lemma: 'child' }],
    ["Sam's", { lemma: 'Sam' }],
    ["mother-in-law's", { lemma: 'mother-in-law' }],
    ['tiger-striped', { lemma: 'tiger-striped', syllables: 'ti|ger-|striped' }],
  ])('builds %s from its parts', async (input, expected) => {
    const [entry] = await dictionary.findEntries(input);
    expect(describeEntry(entry)).toMatchObject(expected);
  });

  test.each([
    ...['', '---', '42', '4ever', 'two words', '__proto__x', 'кот', 'a-'.repeat(5000)],
    ...['zorblat', 'zorblats', "zorblat's", 'tiger-zorblat', "dog's's"],
    ...['hopeing', 'runned', 'foxs', 'sheeps', 'goed', 'babys', 'stoped', 'littel'],
    ...['kb', 'mph', 'lbs', 'ltd'],
  ])('does not invent an entry for input %#', async (input) => {
    expect(await findWords(input)).toEqual([]);
  });

  test.each([
    ['London', true],
    ['John', true],
    ['Mondays', true],
    ['mark', false],
    ["I'm", false],
    ['TV', false],
  ])('gives %s isName %s', async (input, isName) => {
    expect(await dictionary.findEntries(input)).toMatchObject([{ isName }]);
  });

  test('rejects when a shard fails to load, and loads it again on the next call', async () => {
    const loads = [() => Promise.reject(new Error('offline')), assets.shardLoaders.c];
    const flakyDictionary = createDictionary({
      ...assets,
      shardLoaders: { c: () => loads.shift()() },
    });
    await expect(flakyDictionary.findEntries('cat')).rejects.toThrow('offline');
    expect(await flakyDictionary.findEntries('cat')).toHaveLength(1);
  });

  test('rejects when the speech texts fail to load, and loads them on the next call', async () => {
    vi.spyOn(speechAssets.shardLoaders, 'ay').mockRejectedValueOnce(new Error('offline'));
    await expect(dictionary.findEntries('wide')).rejects.toThrow('offline');
    expect(await dictionary.findEntries('wide')).toMatchObject([{ syllableSpeechTexts: ['wide'] }]);
  });

  test('returns only entries whose syllables make their word, for any input', async () => {
    const text = fc.string({ unit: fc.constantFrom(..."aeist'’- .É") });
    await fc.assert(
      fc.asyncProperty(fc.oneof(text, fc.string({ unit: 'binary' })), async (input) => {
        for (const entry of await dictionary.findEntries(input)) {
          expect(entry.syllables.join('')).toBe(entry.word);
          expect(entry.syllableSpeechTexts).toHaveLength(entry.syllables.length);
        }
      }),
    );
  });
});

describe('suggestWords', () => {
  test.each([
    ['bragon', 'dragon'],
    ['pueen', 'queen'],
    ['freind', 'friend'],
    ['elephnt', 'elephant'],
    ['rnouse', 'mouse'],
    ['skool', 'school'],
    ['sed', 'said'],
    ['becuz', 'because'],
    ['crismas', 'Christmas'],
    ['jiraf', 'giraffe'],
    ['sumthing', 'something'],
    ['hopeing', 'hoping'],
    ['Whaaaat', 'what'],
    ['goooood', 'good'],
    ['didnt', "didn't"],
    ['Londn', 'London'],
  ])('puts the intended word first for %s', async (input, expected) => {
    const suggestions = await dictionary.suggestWords(input);
    expect(suggestions[0]).toBe(expected);
    expect(suggestions.length).toBeLessThanOrEqual(3);
  });

  test.each(['', '---', 'zorblat', 'x'.repeat(10_000)])(
    'suggests nothing for input %#',
    async (input) => {
      expect(await dictionary.suggestWords(input)).toEqual([]);
    },
  );
});
