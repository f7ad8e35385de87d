import { expect, test } from 'vitest';

import { SOUNDS } from '../../src/lib/phonics/phonemes';
import {
  getReferenceFormants,
  measureFormants,
  measureLevels,
  measureSpectralCenter,
  measureTrailingVowelRise,
  measureVoiceBarShare,
  measureVoicedFraction,
} from './measureClip';

const MONOPHTHONGS = ['IY', 'IH', 'EH', 'AE', 'AH', 'AA', 'AO', 'UH', 'UW', 'ER'];
const VOICED_CONTINUANTS = ['V', 'DH', 'Z', 'ZH', 'M', 'N', 'NG', 'L', 'R'];
const VOICELESS_CONTINUANTS = ['F', 'TH', 'S', 'SH', 'HH'];

function getRange(values: number[]) {
  return Math.max(...values) - Math.min(...values);
}

test.each(MONOPHTHONGS)(
  'the formants of %s are within one standard deviation of Peterson and Barney',
  (phoneme) => {
    const formants = measureFormants(phoneme);
    getReferenceFormants(phoneme).forEach(({ mean, standardDeviation }, index) => {
      expect(Math.abs(formants[index] - mean), `F${index + 1}`).toBeLessThan(standardDeviation);
    });
  },
);

test.each([
  ['EY', 1],
  ['AY', 1],
  ['OY', 1],
  ['OW', -1],
  ['AW', -1],
])('the diphthong %s closes, and its F2 moves in direction %i', (phoneme, direction) => {
  const [startF1, startF2] = measureFormants(phoneme, 0.1, 0.25);
  const [endF1, endF2] = measureFormants(phoneme, 0.75, 0.9);
  expect(startF1 - endF1).toBeGreaterThan(80);
  expect((endF2 - startF2) * direction).toBeGreaterThan(200);
});

test('vowels are within 1 dB of each other, all clips within 7.5 dB, and none is clipped', () => {
  const levels = SOUNDS.map(({ phoneme, category }) => ({ category, ...measureLevels(phoneme) }));
  const vowelLevels = levels.filter(({ category }) => category === 'vowel');
  expect(getRange(vowelLevels.map(({ decibels }) => decibels))).toBeLessThan(1);
  expect(getRange(levels.map(({ decibels }) => decibels))).toBeLessThan(7.5);
  expect(Math.max(...levels.map(({ peak }) => peak))).toBeLessThan(0.99);
});

test.each([...VOICED_CONTINUANTS, ...VOICELESS_CONTINUANTS])('no vowel follows %s', (phoneme) => {
  expect(measureTrailingVowelRise(phoneme)).toBeLessThan(3);
});

test('the trailing-vowel measure detects the voiced release of JH', () => {
  expect(measureTrailingVowelRise('JH')).toBeGreaterThan(6);
});

test.each(VOICED_CONTINUANTS)('%s is voiced throughout', (phoneme) => {
  expect(measureVoicedFraction(phoneme)).toBeGreaterThan(0.9);
});

test.each([...VOICELESS_CONTINUANTS, 'P', 'T', 'K', 'CH'])('%s has no voicing', (phoneme) => {
  expect(measureVoiceBarShare(phoneme)).toBeLessThan(0.05);
});

test('S lies at least 1 kHz above SH', () => {
  expect(measureSpectralCenter('S') - measureSpectralCenter('SH')).toBeGreaterThan(1000);
});
