import hyphenation from 'hyphen/en-us';

/** Returns the offsets at which TeX's patterns would break `word`. They omit many valid breaks. */
export function getHyphenationPoints(word: string): number[] {
  const hyphenatedWord = hyphenation.hyphenateSync(word, { hyphenChar: '|', minWordLength: 4 });
  return Array.from(hyphenatedWord.matchAll(/\|/g), (match, count) => match.index - count);
}
