import { getQuantile } from '../../../src/lib/page/statistics';
import { measureGapWidths } from '../imaging/measureGapWidths';
import type { GrayImage } from '../types';
import {
  BLANK,
  decodeBestPath,
  type Frame,
  FRAME_WIDTH,
  MIN_SYMBOL_PROBABILITY,
  SEPARATOR,
} from './frames';

/** The frames of two adjacent characters, and the widest ink-free run of columns between them. */
interface CharacterPair {
  text: string;
  leftIndex: number;
  rightIndex: number;
  gapWidth: number;
}

const LETTER_GAP_QUANTILE = 0.4;
const MAX_LETTER_GAP_WIDTH = 4;
/** Added to both widths of a ratio, which would otherwise be unstable for touching letters. */
const GAP_WIDTH_OFFSET = 3;
/** Of a logistic model of "these two characters belong to different words". */
const WEIGHTS = {
  bias: 2.8,
  logModelProbability: 1.6,
  logGapRatio: 5.5,
  isAtLineEnd: 3.9,
  hasPunctuation: -10,
  isUpperCase: -3,
  isDoubled: -4,
};

function findCharacterPairs(frames: Frame[], line: GrayImage): CharacterPair[] {
  const gapWidths = measureGapWidths(line);
  const characters = decodeBestPath(frames);
  return characters.slice(1).flatMap((right, index) => {
    const left = characters[index];
    if (left.symbol === SEPARATOR || right.symbol === SEPARATOR) return [];
    const [startX, endX] = [left, right].map(({ frameIndex }) => (frameIndex + 0.5) * FRAME_WIDTH);
    const gapWidth = Math.max(...gapWidths.slice(startX, endX));
    const text = left.symbol + right.symbol;
    return { text, leftIndex: left.frameIndex, rightIndex: right.frameIndex, gapWidth };
  });
}

function getSpaceProbability(pair: CharacterPair, letterGapWidth: number, frames: Frame[]): number {
  const { text, leftIndex, rightIndex, gapWidth } = pair;
  const modelProbabilities = frames
    .slice(leftIndex + 1, rightIndex + 1)
    .map((frame) => frame.get(SEPARATOR) ?? MIN_SYMBOL_PROBABILITY);
  const gapRatio = (gapWidth + GAP_WIDTH_OFFSET) / (letterGapWidth + GAP_WIDTH_OFFSET);
  // A letter at the very end of the line is usually a slice of the neighboring word.
  const isAtLineEnd = leftIndex <= 1 || rightIndex >= frames.length - 2;
  const logit =
    WEIGHTS.bias +
    WEIGHTS.logModelProbability * Math.log(Math.max(...modelProbabilities)) +
    WEIGHTS.logGapRatio * Math.log(gapRatio) +
    WEIGHTS.isAtLineEnd * Number(isAtLineEnd) +
    WEIGHTS.hasPunctuation * Number(/['-]/.test(text)) +
    WEIGHTS.isUpperCase * Number(/[A-Z]{2}/.test(text)) +
    WEIGHTS.isDoubled * Number(text[0] === text[1]);
  return 1 / (1 + Math.exp(-logit));
}

/**
 * Returns `frames` with the probability of a space between each two characters estimated again from
 * the gap in `line`. The recognizer was trained mostly on Chinese and often omits spaces.
 */
export function rescoreSpaces(frames: Frame[], line: GrayImage): Frame[] {
  const pairs = findCharacterPairs(frames, line);
  const gapWidths = pairs.map(({ gapWidth }) => gapWidth);
  const letterGapWidth = Math.min(
    MAX_LETTER_GAP_WIDTH,
    getQuantile(gapWidths, LETTER_GAP_QUANTILE),
  );
  return frames.map((frame, index) => {
    const pair = pairs.find(({ leftIndex, rightIndex }) => leftIndex < index && index < rightIndex);
    if (!pair) return frame;
    const isMiddle = index === Math.ceil((pair.leftIndex + pair.rightIndex) / 2);
    const spaceShare = isMiddle ? getSpaceProbability(pair, letterGapWidth, frames) : 0;
    const noLetterProbability = (frame.get(BLANK) ?? 0) + (frame.get(SEPARATOR) ?? 0);
    return new Map(frame)
      .set(SEPARATOR, spaceShare * noLetterProbability)
      .set(BLANK, (1 - spaceShare) * noLetterProbability);
  });
}
