import {
  IRREGULAR_CORRESPONDENCES,
  SILENT_LETTERS,
  TAUGHT_CORRESPONDENCES,
  TRANSCRIPTION_VARIANTS,
  type CorrespondenceTable,
} from '../tables/correspondences';

export interface Correspondence {
  /** The phonemes to match; a vowel without a stress digit matches any stress. */
  symbols: string[];
  /** The phonemes that replace the matched ones; a vowel without a digit keeps its stress. */
  replacement?: string;
  cost: number;
}

export interface GraphemeRule {
  grapheme: string;
  /** Sticky pattern that matches the grapheme in its context. */
  pattern: RegExp;
  correspondences: Correspondence[];
}

/** A unit's cost. Since every unit costs something, one digraph beats two single letters. */
export const UNIT_COSTS = {
  variant: 0.95,
  taught: 1,
  weakVowel: 1.3,
  silent: 1.4,
  irregular: 2.2,
  unlistedVowel: 3,
  unlistedSilent: 5,
};

const VOWEL_PHONEMES = 'AA AE AH AO AW AY EH EY IH IY OW UH UW'.split(' ');
const VOWEL_LETTERS = [...'aeiouy'];
const WEAK_VOWEL_GRAPHEMES = [
  ...VOWEL_LETTERS,
  ...'ah ai au ea ei eo (?<!l)ia ia(?=m) ie io (?<=x)iou oi ou ui'.split(' '),
];

function createRule(source: string, correspondences: Correspondence[]): GraphemeRule {
  const grapheme = source.replace(/^\(.*?\)|\(.*\)$/g, '');
  return { grapheme, pattern: new RegExp(source, 'y'), correspondences };
}

function splitSymbols(phonemes: string): string[] {
  return phonemes === '' ? [] : phonemes.split(' ');
}

function compileTable(table: CorrespondenceTable, cost: number): GraphemeRule[] {
  return Object.entries(table).map(([source, sounds]) =>
    createRule(
      source,
      sounds.map((phonemes) => ({ symbols: splitSymbols(phonemes), cost })),
    ),
  );
}

function compileProduct(sources: string[], sounds: string[], cost: number): GraphemeRule[] {
  return compileTable(Object.fromEntries(sources.map((source) => [source, sounds])), cost);
}

const RULES = [
  ...compileTable(TAUGHT_CORRESPONDENCES, UNIT_COSTS.taught),
  ...compileTable(IRREGULAR_CORRESPONDENCES, UNIT_COSTS.irregular),
  ...compileProduct(WEAK_VOWEL_GRAPHEMES, ['AH0', 'IH0'], UNIT_COSTS.weakVowel),
  ...compileProduct(SILENT_LETTERS, [''], UNIT_COSTS.silent),
  ...compileProduct(VOWEL_LETTERS, VOWEL_PHONEMES, UNIT_COSTS.unlistedVowel),
  ...compileProduct([...'abcdefghijklmnopqrstuvwxyz'], [''], UNIT_COSTS.unlistedSilent),
  ...Object.entries(TRANSCRIPTION_VARIANTS).map(([source, replacements]) =>
    createRule(
      source,
      Object.entries(replacements).map(([phonemes, replacement]) => ({
        symbols: splitSymbols(phonemes),
        replacement,
        cost: UNIT_COSTS.variant,
      })),
    ),
  ),
];

const rulesByPrefix = new Map<string, GraphemeRule[]>();

/** Returns the rules whose grapheme and context match `word` at `offset`. */
export function findGraphemeRules(word: string, offset: number): GraphemeRule[] {
  const prefix = word.slice(offset, offset + 2);
  let rules = rulesByPrefix.get(prefix);
  if (!rules) {
    rules = RULES.filter(({ grapheme }) => prefix.startsWith(grapheme.slice(0, 2)));
    rulesByPrefix.set(prefix, rules);
  }
  return rules.filter(({ pattern }) => {
    pattern.lastIndex = offset;
    return pattern.test(word);
  });
}

/** Returns true if `symbols` match `phonemes` from `startIndex` on. */
export function matchesSymbols(symbols: string[], phonemes: string[], startIndex = 0): boolean {
  return symbols.every((symbol, index) => {
    const phoneme = phonemes[startIndex + index] ?? '';
    return phoneme === symbol || (phoneme.length === 3 && phoneme.slice(0, 2) === symbol);
  });
}
