const APOSTROPHE_VARIANTS = /[‘’‛ʼ′`´]/g;
const HYPHEN_VARIANTS = /\s*[-\u2010-\u2013\u2212]\s*/g;
/** Combining accents, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
/** Digits count as word characters, so that "4ever" is unknown and is not read as "ever". */
const WORD_SPAN = /[\p{L}\p{N}](?:[^]*[\p{L}\p{N}])?/u;
/** Footnote marks and symbols that NFKD would turn into digits or letters. */
const SUPERSCRIPT_SYMBOLS = /[™¹²³\u2070-\u2079]/g;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ı: 'i' };

/**
 * Returns the lookup key of `input`: lower case, without accents, ligatures or outer punctuation.
 */
export function normalizeWord(input: string): string {
  const text = input
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(SUPERSCRIPT_SYMBOLS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[æœßøı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/\s+/g, ' ')
    .replace(HYPHEN_VARIANTS, '-');
  return WORD_SPAN.exec(text)?.[0] ?? '';
}
