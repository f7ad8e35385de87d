import { getSpellingSoundKey } from './soundKey';

const MAX_SUGGESTION_COUNT = 3;
/** Picture books stretch words: "sooooo", "whaaat". */
const STRETCHED_LETTER = /(.)\1{2,}/g;
const ALPHABET = "abcdefghijklmnopqrstuvwxyz'";

/** Costs are negative log likelihoods, on the scale of the logarithm of a word's frequency rank. */
const EDIT_COSTS = { confusion: 3, transposition: 3, missing: 3.5, extra: 5.5, substitution: 6.5 };
const SECOND_EDIT_COST = 2;
/** For a word with the input's sound key. `ambiguity` is divided by the length of the key. */
const SOUND_ALIKE_COSTS = { base: 8, ambiguity: 6 };
const MIN_SOUND_KEY_LENGTH = 2;
/** Keeps the few commonest words from outranking every closer spelling. */
const RANK_OFFSET = 100;
/** The number of two-edit candidates grows with the square of the length. */
const MAX_TWO_EDIT_LENGTH = 12;

/** Each group lists spellings that are mistaken for one another. */
const CONFUSION_GROUPS = [
  // Mirrored and rotated letters.
  ...['b d', 'p q', 'b p', 'g q', 'm w', 'n u'],
  // Shapes that text recognition confuses.
  ...['rn m', 'cl d', 'vv w', 'li h', 'i l 1', 'c e', 'h b', 'h n', 'm n', 'u v', 'o 0', 's 5'],
  // Spellings of one sound.
  ...['c k ck', 'c s', 's z se', 'f ph gh', 'f th', 'v th', 'g j', 'j ge dge', 'w wh', 'r wr'],
  ...['n kn', 'k ch', 'chr tr', 'jr dr'],
  ...['ch tch', 'x ks cks', 'kw qu', 't ed', 'd ed', 'id ed', 'shun shon tion', 'cher ture'],
  ...['a e i o u', 'i y', 'y ee ey ie', 'e ee ea ie', 'a ai ay', 'e ai', 'o oa ow', 'ou ow'],
  ...['u oo ew ue ou', 'o u au aw', 'er ir ur or ar', 'ite ight', 'l le el ul al'],
].map((group) => group.split(' '));

const CONFUSION_PAIRS = [
  ...CONFUSION_GROUPS,
  ...[...'bcdefglmnoprstz'].map((letter) => [letter, letter + letter]),
].flatMap((group) =>
  group.flatMap((from) => group.filter((to) => to !== from).map((to) => ({ from, to }))),
);

interface CommonWords {
  /** Sorted by frequency, the commonest first. */
  words: readonly string[];
  /** For the first `words`, in the same order. */
  soundKeys: readonly string[];
}

type VisitEdit = (editedText: string, cost: number) => void;

function visitConfusions(text: string, visit: VisitEdit): void {
  for (const { from, to } of CONFUSION_PAIRS) {
    for (let index = text.indexOf(from); index >= 0; index = text.indexOf(from, index + 1)) {
      visit(text.slice(0, index) + to + text.slice(index + from.length), EDIT_COSTS.confusion);
    }
  }
}

function visitLetterEdits(text: string, visit: VisitEdit): void {
  for (let index = 0; index <= text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    const rest = tail.slice(1);
    visit(head + rest, EDIT_COSTS.extra);
    if (rest) visit(head + rest[0] + tail[0] + rest.slice(1), EDIT_COSTS.transposition);
    for (const letter of ALPHABET) {
      visit(head + letter + tail, EDIT_COSTS.missing);
      visit(head + letter + rest, EDIT_COSTS.substitution);
    }
  }
}

/** Visits each text within one edit of any kind, or two confusions, of `key`. */
function visitEdits(key: string, visit: VisitEdit): void {
  visit(key, 0);
  visitLetterEdits(key, visit);
  visitConfusions(key, (editedText, firstCost) => {
    visit(editedText, firstCost);
    if (key.length > MAX_TWO_EDIT_LENGTH) return;
    visitConfusions(editedText, (candidate, cost) =>
      visit(candidate, firstCost + cost + SECOND_EDIT_COST),
    );
  });
}

function visitSoundAlikes(key: string, { words, soundKeys }: CommonWords, visit: VisitEdit): void {
  const soundKey = getSpellingSoundKey(key);
  if (soundKey.length < MIN_SOUND_KEY_LENGTH) return;
  const cost = SOUND_ALIKE_COSTS.base + SOUND_ALIKE_COSTS.ambiguity / soundKey.length;
  soundKeys.forEach((candidateKey, rank) => {
    if (candidateKey === soundKey) visit(words[rank].toLowerCase(), cost);
  });
}

/** Returns the words that the lookup key `key` is most probably a misspelling of. */
export type Suggester = (key: string) => string[];

export function createSuggester(commonWords: CommonWords): Suggester {
  const rankByKey = new Map<string, number>();
  commonWords.words.forEach((word, rank) => rankByKey.set(word.toLowerCase(), rank));

  return (key) => {
    const costByRank = new Map<number, number>();
    const addCandidate: VisitEdit = (candidate, editCost) => {
      const rank = rankByKey.get(candidate);
      if (rank === undefined || candidate === key) return;
      const cost = editCost + Math.log(rank + RANK_OFFSET);
      costByRank.set(rank, Math.min(cost, costByRank.get(rank) ?? Infinity));
    };

    const unstretchedKey = key.replace(STRETCHED_LETTER, '$1$1');
    visitEdits(unstretchedKey, addCandidate);
    visitSoundAlikes(unstretchedKey, commonWords, addCandidate);
    return [...costByRank]
      .sort(([, leftCost], [, rightCost]) => leftCost - rightCost)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(([rank]) => commonWords.words[rank]);
  };
}
