import { hasVowelSound } from '../../../src/lib/dictionary/soundUnits';
import type { SoundUnit } from '../../../src/lib/dictionary/types';
import { alignWord } from '../alignment/alignWord';
import { UNIT_COSTS } from '../alignment/correspondences';
import { stripStress } from '../phonemes';
import { restoreDroppedVowels, restoreWeakVowels } from '../pronunciation/carefulSpeech';
import type { Analysis } from '../pronunciation/analysis';
import { getHyphenationPoints } from './hyphenation';
import { prepareUnits, type PositionedUnit } from './prepareUnits';
import { splitSyllables } from './splitSyllables';
import { isLongVowelLetter } from './vowelLength';

/** Returns the index of the silent e that makes the vowel of `syllable` long, or -1. */
function findSplitDigraphEnd(syllable: PositionedUnit[]): number {
  const vowelIndex = syllable.findIndex(hasVowelSound);
  if (vowelIndex < 0 || !isLongVowelLetter(syllable[vowelIndex])) return -1;
  return syllable.findIndex(
    ({ grapheme, phoneme }, index) => index > vowelIndex + 1 && grapheme === 'e' && phoneme === '',
  );
}

function toSoundUnits(spelling: string, syllable: PositionedUnit[]): SoundUnit[] {
  const splitDigraphEnd = findSplitDigraphEnd(syllable);
  return syllable.map(({ grapheme, phoneme, offset, cost }, index) => ({
    grapheme: spelling.slice(offset, offset + grapheme.length),
    phoneme: stripStress(phoneme),
    isPhonogram: grapheme.length > 1,
    ...(index === splitDigraphEnd && { linkedUnitIndex: syllable.findIndex(hasVowelSound) }),
    ...(cost >= UNIT_COSTS.irregular && phoneme !== '' && { isIrregular: true }),
  }));
}

/** Returns the units of each syllable of `spelling`, or undefined if it cannot spell the sounds. */
export function buildSoundUnits(
  spelling: string,
  { phonemes, boundaries }: Analysis,
): SoundUnit[][] | undefined {
  const word = spelling.toLowerCase();
  const units = alignWord(word, phonemes, boundaries);
  if (!units) return undefined;
  const carefulPhonemes = restoreDroppedVowels(units, boundaries);
  const carefulUnits =
    carefulPhonemes === phonemes ? units : alignWord(word, carefulPhonemes, boundaries);

  const structure = { word, boundaries, hyphenationPoints: getHyphenationPoints(word) };
  return splitSyllables(prepareUnits(carefulUnits ?? units, structure), structure).map((syllable) =>
    toSoundUnits(spelling, restoreWeakVowels(syllable, structure)),
  );
}
