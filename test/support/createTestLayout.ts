import { getCenterX, getUnion } from '../../src/lib/page/boxes';
import type { PageLayout, TextLine } from '../../src/lib/page/types';

const TEXT_HEIGHT = 20;
export const LINE_HEIGHT = 50;
const WORD_WIDTH = 80;
const WORD_PITCH = 100;

interface BlockDefinition {
  x: number;
  y: number;
  /** One entry for each line. */
  wordCounts: number[];
  slope?: number;
}

function createBlockLines({ x, y, wordCounts, slope = 0 }: BlockDefinition, blockIndex: number) {
  const height = TEXT_HEIGHT + Math.abs(slope) * WORD_WIDTH;
  return wordCounts.map((wordCount, lineIndex): TextLine => {
    const getCenterY = (centerX: number) =>
      y + lineIndex * LINE_HEIGHT + TEXT_HEIGHT / 2 + slope * (centerX - x);
    const words = Array.from({ length: wordCount }, (_, wordIndex) => {
      const left = x + wordIndex * WORD_PITCH;
      const top = getCenterY(left + WORD_WIDTH / 2) - height / 2;
      return { box: { x: left, y: top, width: WORD_WIDTH, height } };
    });
    const box = getUnion(words.map((word) => word.box));
    const bottomY = getCenterY(getCenterX(box)) + TEXT_HEIGHT / 2;
    return { box, words, slope, bottomY, textHeight: TEXT_HEIGHT, blockIndex };
  });
}

/** Returns the layout of a 2000 × 2000 page whose words are 80 pixels wide and 20 apart. */
export function createTestLayout(...blocks: BlockDefinition[]): PageLayout {
  return { width: 2000, height: 2000, lines: blocks.flatMap(createBlockLines) };
}
