/** Space-separated ARPAbet with a stress digit on each vowel, as in CMUdict: "R AE1 B IH0 T". */
export type Phonemes = string;

export function stripStress(phonemes: Phonemes): string {
  return phonemes.replace(/\d/g, '');
}

export function countVowels(phonemes: Phonemes): number {
  return phonemes.match(/\d/g)?.length ?? 0;
}

export function getFinalPhoneme(phonemes: Phonemes): string {
  return phonemes.slice(phonemes.lastIndexOf(' ') + 1);
}

/** Applied in order; each removes one distinction that transcribers draw inconsistently. */
const COMPARISON_FOLDS: [pattern: RegExp, replacement: string][] = [
  [/ER\d/g, 'R'],
  [/(?<=(Y|CH|JH|SH|ZH) )AH0 W/g, 'UW0'], // usual
  [/[AI]H0 (?=[LR])/g, ''], // family, camera
  [/\b(HH (?=W)|(?<=UW\d )W )/g, ''], // white, fluid
  [/\d/g, ''],
  [/AH|IY/g, 'IH'], // weak vowels
  [/AO|OW(?= R)/g, 'AA'], // cot, caught
  [/AE R/g, 'EH R'], // marry, merry
  [/UW R/g, 'UH R'], // poor
  [/NG (?=[KG])/g, 'N '], // income
  [/\b([^AEIOU ]+) \1\b/g, '$1'], // unnamed
];

/** Returns a key that is equal for two transcriptions of the same pronunciation. */
export function getComparisonKey(phonemes: Phonemes): string {
  return COMPARISON_FOLDS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    phonemes,
  );
}

/** Like comparing by `getComparisonKey`, but a stressed AH, IH or IY must be the same in both. */
export function isSamePronunciation(left: Phonemes, right: Phonemes): boolean {
  const listVowels = (phonemes: Phonemes): string[] =>
    phonemes.replace(/[AI]H0 (?=[LR])/g, '').match(/(AH|IH|IY)\d/g) ?? [];
  const rightVowels = listVowels(right);
  return (
    getComparisonKey(left) === getComparisonKey(right) &&
    listVowels(left).every(
      (vowel, index) =>
        stripStress(vowel) === stripStress(rightVowels[index] ?? '') ||
        !/1/.test(vowel + rightVowels[index]),
    )
  );
}
