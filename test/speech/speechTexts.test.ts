import { describe, expect, test } from 'vitest';

import {
  normalizePronunciation,
  selectCorrectReadings,
} from '../../scripts/speech-texts/checkReadings';
import { collectTargets } from '../../scripts/speech-texts/collectTargets';
import { ENGINES } from '../../scripts/speech-texts/engines';
import { createVariant, getPronunciation } from '../../scripts/speech-texts/searchTexts';
import { readTable } from '../../scripts/speech-texts/tableFiles';
import { loadAllEntries } from '../../src/lib/dictionary/wordList';
import { getLetterNameText } from '../../src/lib/phonics/letterNames';
import { SOUNDS } from '../../src/lib/phonics/phonemes';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LETTER_NAMES = `EY, B IY, S IY, D IY, IY, EH F, JH IY, EY CH, AY, JH EY, K EY, EH L, EH M,
  EH N, OW, P IY, K Y UW, AA R, EH S, T IY, Y UW, V IY, D AH B AH L Y UW, EH K S, W AY, Z IY`;

describe.each(Object.entries(ENGINES))('%s', (_, transcribe) => {
  test('reads each fixed string as its sound, with "uh" after a consonant', () => {
    const sounds = SOUNDS.filter((sound) => !sound.needsClip);
    expect(transcribe(sounds.map((sound) => sound.speechText))).toEqual(
      sounds.map(({ phoneme, category }) => (category === 'vowel' ? phoneme : `${phoneme} AH`)),
    );
  });

  test('reads each example word with its sound in it', () => {
    const transcriptions = transcribe(SOUNDS.map((sound) => sound.exampleWord));
    expect(transcriptions).toEqual(
      SOUNDS.map(({ phoneme }) => expect.stringMatching(`\\b${phoneme}\\b`)),
    );
  });

  test('reads each letter as its name', () => {
    const transcriptions = transcribe(LETTERS.map(getLetterNameText));
    expect(transcriptions.map(normalizePronunciation)).toEqual(LETTER_NAMES.split(/,\s+/));
  });
});

describe('the table of speech texts', async () => {
  const table = readTable();
  const targets = collectTargets(await loadAllEntries());

  test('has a row for all that the dictionary needs (run generate:speech-texts)', () => {
    expect([...targets.keys()].filter((key) => !table.has(key))).toEqual([]);
  });

  test('holds only homophones and texts that both engines read correctly', () => {
    const rows = [...targets]
      .map(([key, target]) => ({ key, target, text: table.get(key) }))
      .filter(({ target, text }) => text && text !== target.homophone);
    const readings = rows.flatMap(({ key, target, text }) =>
      [target, createVariant(target)].map((variant) => ({
        key,
        text,
        pronunciation: getPronunciation(variant),
      })),
    );
    const correctKeys = new Set(selectCorrectReadings(readings).map(({ key }) => key));

    expect(rows.length).toBeGreaterThan(5000);
    expect(rows.filter(({ key }) => !correctKeys.has(key))).toEqual([]);
  });
});
