import { getBottom, getRight } from '../../src/lib/page/boxes';
import { Polarity } from '../../src/lib/page/detection/ink/inkLayer';
import { decodeLuminance } from '../../src/lib/page/detection/jpeg/decodeLuminance';
import { findSegments } from '../../src/lib/page/detection/lines/findSegments';
import type { Glyph } from '../../src/lib/page/detection/lines/glyphs';
import type { Segment } from '../../src/lib/page/detection/lines/segment';
import { createScheduler } from '../../src/lib/page/detection/scheduler';
import { getQuantile, getSum } from '../../src/lib/page/statistics';
import type { Box, Size } from '../../src/lib/page/types';
import { getBounds, type LabeledWord } from '../page-renderer/labeledPage';
import type { TrainingPage } from './generatePage';

interface WordLabel {
  glyphBoxes: Box[];
  polarity: number;
  /** A typical letter height of the word's line. */
  letterHeight: number;
}

export interface LabeledSegments {
  segments: Segment[];
  /** Per segment, whether it is text; undefined where it is partly text. */
  labels: (boolean | undefined)[];
  findWord(glyph: Glyph, segment: Segment): WordLabel | undefined;
}

const CORNER_COUNT = 4;
const MIN_TEXT_FRACTION = 0.7;
const MAX_NON_TEXT_FRACTION = 0.3;
// Outside this range of letter heights, a segment is pieces of letters or several lines.
const MIN_RELATIVE_ASCENT = 0.55;
const MAX_RELATIVE_ASCENT = 1.7;

function getGlyphBoxes({ outline }: LabeledWord): Box[] {
  return Array.from({ length: outline.length / CORNER_COUNT }, (_, index) =>
    getBounds(outline.slice(index * CORNER_COUNT, (index + 1) * CORNER_COUNT)),
  );
}

function getWordLabels({ lines }: TrainingPage): WordLabel[] {
  return lines.flatMap(({ words, isLightInk }) => {
    const boxesByWord = words.map(getGlyphBoxes);
    const letterHeight = getQuantile(
      boxesByWord.flat().map(({ height }) => height),
      0.75,
    );
    const polarity = isLightInk ? Polarity.lightInk : Polarity.darkInk;
    return boxesByWord.map((glyphBoxes) => ({ glyphBoxes, polarity, letterHeight }));
  });
}

/** Returns, per pixel, the index of the word printed there, or -1. */
function rasterizeWords(words: WordLabel[], { width, height }: Size): Int16Array {
  const wordIndexes = new Int16Array(width * height).fill(-1);
  words.forEach(({ glyphBoxes }, wordIndex) => {
    for (const box of glyphBoxes) {
      for (let y = Math.max(1, box.y - 1); y <= getBottom(box); y++) {
        wordIndexes.fill(wordIndex, y * width + box.x - 1, y * width + getRight(box) + 1);
      }
    }
  });
  return wordIndexes;
}

/** Runs the untrained stages of detection on `page`, and matches their output to its labels. */
export async function labelSegments(page: TrainingPage): Promise<LabeledSegments> {
  const scheduler = createScheduler();
  const image = await decodeLuminance(page.jpeg, scheduler);
  const segments = await findSegments(image, scheduler);
  const words = getWordLabels(page);
  const wordIndexes = rasterizeWords(words, image);

  function findWord(
    { component: { runs } }: Glyph,
    { layer: { scale, polarity } }: Segment,
  ): WordLabel | undefined {
    const hits = runs
      .map(
        ({ y, start, end }) =>
          wordIndexes[
            Math.floor((y + 0.5) * scale) * image.width + Math.floor(((start + end) * scale) / 2)
          ],
      )
      .filter((wordIndex) => words[wordIndex]?.polarity === polarity);
    return hits.length >= MIN_TEXT_FRACTION * runs.length
      ? words[getQuantile(hits, 0.5)]
      : undefined;
  }

  const labels = segments.map((segment) => {
    const textLetters = segment.letters.filter((letter) => {
      const relativeAscent = segment.ascent / (findWord(letter, segment)?.letterHeight ?? Infinity);
      return relativeAscent >= MIN_RELATIVE_ASCENT && relativeAscent <= MAX_RELATIVE_ASCENT;
    });
    const [textWidth, totalWidth] = [textLetters, segment.letters].map((letters) =>
      getSum(letters.map(({ width }) => width)),
    );
    if (textWidth >= MIN_TEXT_FRACTION * totalWidth) return true;
    return textWidth <= MAX_NON_TEXT_FRACTION * totalWidth ? false : undefined;
  });
  return { segments, labels, findWord };
}
