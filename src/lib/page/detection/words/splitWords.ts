import { getOverlapX, getUnion } from '../../boxes';
import type { Glyph } from '../lines/glyphs';
import type { Segment } from '../lines/segment';
import { evaluateNetwork } from '../models/network';
import spaceNetwork from '../models/space.generated.json';
import { describeGaps, isMark } from './gapFeatures';
import type { MeasuredLine } from './spacing';

/** Moves each group that has no letter, such as a spaced dash, into the nearest word. */
function attachPunctuation(groups: Glyph[][], line: Segment): Glyph[][] {
  const words = groups.filter((group) => group.some((glyph) => !isMark(glyph, line)));
  if (words.length === 0) return [groups.flat()];
  for (const punctuation of groups.filter((group) => !words.includes(group))) {
    const overlaps = words.map((word) => getOverlapX(getUnion(word), getUnion(punctuation)));
    words[overlaps.indexOf(Math.max(...overlaps))].push(...punctuation);
  }
  return words;
}

/** Returns the glyphs of each word of `measuredLine`, which is one of `pageLines`. */
export function splitWords(measuredLine: MeasuredLine, pageLines: MeasuredLine[]): Glyph[][] {
  const { line, gaps } = measuredLine;
  const spaces = new Set(
    describeGaps(measuredLine, pageLines)
      .filter(({ features }) => evaluateNetwork(spaceNetwork, features) > 0)
      .map(({ gap }) => gap),
  );
  const groups = [[gaps[0]?.left ?? line.letters[0]]];
  for (const gap of gaps) {
    if (spaces.has(gap)) groups.push([]);
    groups[groups.length - 1].push(gap.right);
  }
  return attachPunctuation(groups, line);
}
