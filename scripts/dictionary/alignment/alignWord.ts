import type { Phonemes } from '../phonemes';
import { findGraphemeRules, matchesSymbols, type Correspondence } from './correspondences';

export interface AlignedUnit {
  grapheme: string;
  /** Empty for a silent letter. */
  phoneme: Phonemes;
  /** One of `UNIT_COSTS`. */
  cost: number;
}

/** The last step of the cheapest path that consumes some letters and `phonemeCount` phonemes. */
interface PathNode {
  totalCost: number;
  phonemeCount: number;
  step?: { previous: PathNode; grapheme: string; correspondence: Correspondence };
}

function getUnitPhonemes(matched: string[], { replacement }: Correspondence): Phonemes {
  const phonemes = matched.join(' ');
  const stress = /\d/.exec(phonemes)?.[0] ?? '0';
  return replacement?.replace(/[AEIOU][A-Z]\b/, `$&${stress}`) ?? phonemes;
}

function traceAlignment(lastNode: PathNode, symbols: string[]): AlignedUnit[] {
  const units: AlignedUnit[] = [];
  for (let node = lastNode; node.step; node = node.step.previous) {
    const { previous, grapheme, correspondence } = node.step;
    const matched = symbols.slice(previous.phonemeCount, node.phonemeCount);
    units.unshift({
      grapheme,
      phoneme: getUnitPhonemes(matched, correspondence),
      cost: correspondence.cost,
    });
  }
  return units;
}

const BOUNDARY_CROSSING_COST = 3;

/** A doubled consonant may span a boundary (real|ly); any other grapheme should not (mis|hap). */
function getCrossingCost(grapheme: string, offset: number, boundaries: number[]): number {
  const isCrossing = boundaries.some((index) => index > offset && index < offset + grapheme.length);
  return isCrossing && !/^([^aeiou])\1$/.test(grapheme) ? BOUNDARY_CROSSING_COST : 0;
}

/**
 * Returns the cheapest assignment of `phonemes` to the letters of the lower-case `word`, or
 * undefined if the spelling cannot account for them. `boundaries` are the offsets of word parts.
 */
export function alignWord(
  word: string,
  phonemes: Phonemes,
  boundaries: number[] = [],
): AlignedUnit[] | undefined {
  const symbols = phonemes.split(' ');
  // Indexed by letter count, then sparsely by phoneme count.
  const nodes = Array.from({ length: word.length + 1 }, (): PathNode[] => []);
  nodes[0][0] = { totalCost: 0, phonemeCount: 0 };

  const extendPath = (
    previous: PathNode,
    offset: number,
    grapheme: string,
    correspondence: Correspondence,
  ): void => {
    if (!matchesSymbols(correspondence.symbols, symbols, previous.phonemeCount)) return;
    const phonemeCount = previous.phonemeCount + correspondence.symbols.length;
    const totalCost =
      previous.totalCost + correspondence.cost + getCrossingCost(grapheme, offset, boundaries);
    const targets = nodes[offset + grapheme.length];
    // A tie goes to the later path, whose last grapheme is shorter: c.are.d, not c.ar.ed.
    if (totalCost <= (targets[phonemeCount]?.totalCost ?? Infinity) + Number.EPSILON * 100) {
      targets[phonemeCount] = {
        totalCost,
        phonemeCount,
        step: { previous, grapheme, correspondence },
      };
    }
  };

  for (let offset = 0; offset < word.length; offset += 1) {
    for (const { grapheme, correspondences } of findGraphemeRules(word, offset)) {
      nodes[offset].forEach((previous) => {
        for (const correspondence of correspondences)
          extendPath(previous, offset, grapheme, correspondence);
      });
    }
  }
  const lastNode = nodes[word.length].at(symbols.length);
  return lastNode && traceAlignment(lastNode, symbols);
}
