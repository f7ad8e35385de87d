import { loadCommonWords } from '../../../assets/dictionary';
import { normalizeWord } from '../../../src/lib/dictionary/normalizeWord';

export interface Lexicon {
  /** Returns how many times likelier `spelling` is to be printed than an unknown word is. */
  getPrior(spelling: string): number;
}

const RAREST_WORD_PRIOR = 7;
/** Far flatter than Zipf's law, because the recognizer already favors common spellings. */
const RANK_EXPONENT = 0.2;
const RANK_OFFSET = 50;

/** The prior of a spelling that is not in the word list is that of the first pattern it matches. */
const UNLISTED_PRIORS = [
  { kind: 'number', pattern: /^\d+$/, prior: 0.2 },
  { kind: 'letters with digits', pattern: /\d/, prior: 0.05 },
  { kind: 'words joined by a quotation mark', pattern: /(?<!^[OD])'(?!s$)/i, prior: 0.05 },
  { kind: 'part of a word, at a line end', pattern: /-$/, prior: 10 },
  { kind: 'name', pattern: /^[A-Z][a-z]{2,}$/, prior: 2 },
];

/** `words` is in order of frequency, the commonest first. */
export function createLexicon(words: string[]): Lexicon {
  const ranks = new Map(words.map((word, rank) => [word.toLowerCase(), rank]));

  /** Returns Infinity for an unlisted word. */
  function getRank(word: string): number {
    // "Whaaat" ranks as "what", so that the prior never shortens it.
    const stem = word.replace(/'s$/, '').replace(/([^il])\1{2,}/g, '$1');
    if (!ranks.has(stem) || /^[^ai]$/.test(stem)) return Infinity;
    // Likewise, "we'll" ranks as "we".
    return Math.min(...[stem, stem.split("'")[0]].map((form) => ranks.get(form) ?? Infinity));
  }

  return {
    getPrior(spelling) {
      const rank = Math.max(...normalizeWord(spelling).split('-').map(getRank));
      if (rank === Infinity) {
        return UNLISTED_PRIORS.find(({ pattern }) => pattern.test(spelling))?.prior ?? 1;
      }
      const relativeFrequency = (words.length + RANK_OFFSET) / (rank + RANK_OFFSET);
      return RAREST_WORD_PRIOR * relativeFrequency ** RANK_EXPONENT;
    },
  };
}

/** Uses the list that suggestions come from, so no reading is ever pushed toward a rude word. */
export async function loadLexicon(): Promise<Lexicon> {
  return createLexicon((await loadCommonWords()).default);
}
