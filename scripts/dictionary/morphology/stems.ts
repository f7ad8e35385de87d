export interface StemMatch {
  stem: string;
  /** The offset in the word at which the suffix starts, or the doubled consonant is split. */
  boundary: number;
}

/** A one-syllable stem that ends in one vowel and one consonant doubles it: hopping, not hoping. */
const DOUBLING_STEM = /^(?:[^aeiouy]*|y|s?qu)[aeiou][^aeiouwxyh]$/;
/** Stems that take -es. Other two-letter words in o do not: foes is from foe. */
const ES_STEM = /([sxz]|[cs]h|..o|^[dgn]o)$/;

function findVowelSuffixStems(base: string, suffix: string): string[] {
  const stems = DOUBLING_STEM.test(base) && !base.endsWith('s') ? [] : [base];
  stems.push(`${base}e`);
  if (base.endsWith('ick')) stems.push(base.slice(0, -1));
  if (suffix === 'ing' && base.endsWith('y')) stems.push(`${base.slice(0, -1)}ie`);
  return stems;
}

/** Returns each spelling that could take `suffix` to give `word`, whether or not it is a word. */
export function findStems(word: string, suffix: string): StemMatch[] {
  const boundary = word.length - suffix.length;
  if (!word.endsWith(suffix) || boundary < 2) return [];
  const base = word.slice(0, boundary);
  if (suffix === 's' && /([sxz]|sh)$/.test(base)) return [];
  const startsWithVowel = /^[aeiouy]/.test(suffix);

  const stems: string[] = [];
  if (suffix === 'es') stems.push(...(ES_STEM.test(base) ? [base] : []));
  else stems.push(...(startsWithVowel ? findVowelSuffixStems(base, suffix) : [base]));
  if (base.endsWith('i') && suffix !== 's')
    stems.push(`${base.slice(0, -1)}y`, `${base.slice(0, -1)}ey`);

  // The e of a stem is sounded as part of the ending: ros|es, not rose|s.
  const suffixOffset = suffix === 's' && base.endsWith('e') ? boundary - 1 : boundary;
  const matches = stems.map((stem) => ({ stem, boundary: suffixOffset }));
  if (startsWithVowel && (suffix === 'es' ? /([sz])\1$/ : /([^aeiou])\1$/).test(base)) {
    matches.push({ stem: base.slice(0, -1), boundary: boundary - 1 });
  }
  return matches.filter(({ stem }) => stem !== word);
}
