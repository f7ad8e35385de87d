import type { AlignedUnit } from '../alignment/alignWord';

/** Returns true if `unit` is one vowel letter that says its name. */
export function isLongVowelLetter({ grapheme, phoneme }: AlignedUnit): boolean {
  return /^(a EY|e IY|[iy] AY|o OW|u (Y )?UW)\d$/.test(`${grapheme} ${phoneme}`);
}

/** Returns true if `unit` is a short vowel that is not reduced to a weak one. */
export function isFullShortVowel({ grapheme, phoneme }: AlignedUnit): boolean {
  const isShortO = grapheme === 'o' && /^(AA|AO)[12]$/.test(phoneme);
  return isShortO || /^((AE|EH)\d|(IH|AH|UH)[12])$/.test(phoneme);
}
