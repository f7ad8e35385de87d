import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { loadAllEntries } from '../../dictionary/wordList';
import { getStepCues, planSteps } from './planCues';

const storedEntries = await loadAllEntries();
const entryArbitrary = fc
  .noBias(fc.nat(storedEntries.length - 1))
  .map((index) => ({ ...storedEntries[index], syllableSpeechTexts: [] }));

const ALL_OPTIONS = (['blended', 'synthetic', 'analytic'] as const).flatMap((phonicsModel) =>
  [true, false].map((phonogramsAsUnit) => ({ phonicsModel, phonogramsAsUnit })),
);

function getVoicedLetterIndexes(entry) {
  return entry.units
    .flat()
    .flatMap((unit) => [...unit.grapheme].map(() => unit))
    .flatMap((unit, index) => (unit.phoneme || unit.linkedUnitIndex !== undefined ? index : []));
}

function getEntryPhonemes(entry) {
  return entry.units.flat().flatMap((unit) => unit.phoneme.match(/\w+/g) ?? []);
}

function getPartPhonemes(parts) {
  return parts.flatMap((part) => part.utterance.phonemes);
}

function collapseDoubledSounds(phonemes) {
  return phonemes
    .join(' ')
    .replace(/\b(\w+)( \1\b)+/g, '$1')
    .replace(/\bER( E?R\b)+/g, 'ER');
}

function sortNumbers(values) {
  return values.toSorted((left, right) => left - right);
}

describe.each(ALL_OPTIONS)('$phonicsModel, phonogramsAsUnit $phonogramsAsUnit', (options) => {
  function assertForEntries(checkPlan) {
    const property = fc.property(entryArbitrary, (entry) => {
      const steps = planSteps(entry, options);
      checkPlan(entry, Object.fromEntries(steps.map((step) => [step.name, step])));
    });
    fc.assert(property, { numRuns: 500 });
  }

  test('the sounds cover each voiced letter once, from left to right', () => {
    assertForEntries((entry, { sounds }) => {
      const voicedIndexes = getVoicedLetterIndexes(entry);
      // An onset or a rime also covers its silent letters.
      const coveredIndexes = sounds.parts.flatMap(({ letterIndexes, mark }) =>
        letterIndexes.filter((index) => mark !== 'curve' || voicedIndexes.includes(index)),
      );
      expect(sortNumbers(coveredIndexes)).toEqual(voicedIndexes);

      const startIndexes = sounds.parts.map((part) => part.letterIndexes[0]);
      const playedIndexes = sounds.cues
        .filter((cue) => sounds.parts.some((part) => part.utterance === cue.utterance))
        .map((cue) => cue.letterIndexes[0]);
      expect(playedIndexes).toEqual(sortNumbers(startIndexes));
    });
  });

  test('the sounds are those of the entry, in order', () => {
    assertForEntries((entry, { sounds, blend }) => {
      const { parts } = options.phonogramsAsUnit ? sounds : blend;
      const expected = collapseDoubledSounds(getEntryPhonemes(entry));
      expect(collapseDoubledSounds(getPartPhonemes(parts))).toBe(expected);
    });
  });

  test('the blend covers every letter and every phoneme, in order', () => {
    assertForEntries((entry, { blend }) => {
      const cues = blend.cues.slice(0, entry.syllables.length);
      expect(cues.flatMap((cue) => cue.letterIndexes)).toEqual([...[...entry.word].keys()]);
      expect(getPartPhonemes(cues)).toEqual(getEntryPhonemes(entry));
    });
  });

  test('no cue is silent', () => {
    assertForEntries((_entry, steps) => {
      const cues = getStepCues(Object.values(steps));
      expect(cues.filter((cue) => cue.utterance.phonemes?.length === 0)).toEqual([]);
    });
  });
});
