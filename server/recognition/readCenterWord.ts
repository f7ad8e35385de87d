import { clamp, getDistance } from '../../src/lib/page/geometry';
import { decodeWord } from './decoding/decodeWord';
import type { Distribution } from './decoding/distribution';
import { decodeBestPath, FRAME_WIDTH, parseFrames } from './decoding/frames';
import { rescoreSpaces } from './decoding/rescoreSpaces';
import { extractRegion } from './imaging/extractRegion';
import { getAxisPoint, getImageCenter } from './imaging/regions';
import type { GrayImage, Region, RunModel } from './types';

/** What one run of the recognizer found at the word nearest the center of the crop. */
export interface Reading {
  spellings: Distribution;
  /** From the center of the crop to the word's nearest letter, in line heights. */
  centerDistance: number;
  /** Of all the words in the line. */
  letterCount: number;
  /** The fraction of the line's width from its first letter to its last. */
  coverage: number;
}

const INPUT_HEIGHT = 48;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 120;

/** Reads `line`, widened by the factor `stretch`. Returns undefined if it has no letter or digit. */
export async function readCenterWord(
  crop: GrayImage,
  line: Region,
  stretch: number,
  runModel: RunModel,
): Promise<Reading | undefined> {
  const inputWidth = (stretch * line.width * INPUT_HEIGHT) / line.height;
  const frameCount = clamp(Math.round(inputWidth / FRAME_WIDTH), MIN_FRAME_COUNT, MAX_FRAME_COUNT);
  const input = extractRegion(crop, line, {
    width: frameCount * FRAME_WIDTH,
    height: INPUT_HEIGHT,
  });
  const frames = parseFrames(await runModel({ model: 'recognizer', input }));
  const letterIndexes = decodeBestPath(frames)
    .filter(({ symbol }) => /[\p{L}\d]/u.test(symbol))
    .map(({ frameIndex }) => frameIndex);
  if (letterIndexes.length === 0) return undefined;

  const distances = letterIndexes.map((frameIndex) => {
    const position = getAxisPoint(line, ((frameIndex + 0.5) / frameCount - 0.5) * line.width);
    return getDistance(position, getImageCenter(crop)) / line.height;
  });
  const centerDistance = Math.min(...distances);
  const anchorIndex = letterIndexes[distances.indexOf(centerDistance)];
  return {
    spellings: decodeWord(rescoreSpaces(frames, input), anchorIndex),
    centerDistance,
    letterCount: letterIndexes.length,
    coverage: (Math.max(...letterIndexes) - letterIndexes[0] + 2) / frameCount,
  };
}
