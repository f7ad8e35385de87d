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

/**
 * Returns a key that is equal for two transcriptions that differ only where CMUdict is
 * inconsistent: stress, weak vowels, cot and caught, vowels before R, and doubled consonants.
 */
export function getComparisonKey(phonemes: Phonemes): string {
  return stripStress(
    phonemes
      .replace(/ER\d/g, 'R')
      .replace(/(?<=(Y|CH|JH|SH|ZH) )AH0 W/g, 'UW0')
      .replace(/[AI]H0 (?=[LR])/g, '')
      .replace(/\b(HH (?=W)|(?<=UW\d )W )/g, ''),
  )
    .replace(/AH|IY/g, 'IH')
    .replace(/AO|OW(?= R)/g, 'AA')
    .replace(/AE R/g, 'EH R')
    .replace(/UW R/g, 'UH R')
    .replace(/NG (?=[KG])/g, 'N ')
    .replace(/\b([^AEIOU ]+) \1\b/g, '$1');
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
