import { BLANK, parseFrames, SEPARATOR } from './alphabet';
import { detectCenterLine } from './detectCenterLine';
import { extractRegion } from './grayImage';
import type { GrayImage, RecognitionResult, Region, RunModel } from './types';

const DETECTOR_PIXEL_COUNTS = [7000, 20_000];
const LINE_HEIGHT = 48;
const FRAME_WIDTH = 8;
const MAX_FRAME_COUNT = 120;
const MIN_CROP_SIDE = 6;
const NO_WORD: RecognitionResult = { text: '', confidence: 0 };

async function readCenterWord(
  crop: GrayImage,
  line: Region,
  runModel: RunModel,
): Promise<RecognitionResult> {
  const frameCount = Math.min(
    MAX_FRAME_COUNT,
    Math.ceil((line.width * LINE_HEIGHT) / line.height / FRAME_WIDTH),
  );
  const input = extractRegion(crop, line, { width: frameCount * FRAME_WIDTH, height: LINE_HEIGHT });
  const frames = parseFrames(await runModel({ model: 'recognizer', input }));
  const centerIndex = (0.5 + (crop.width / 2 - line.centerX) / line.width) * frameCount - 0.5;
  const words = [{ text: '', confidence: 1, distance: Infinity }];
  let previousSymbol = BLANK;
  frames.forEach((frame, index) => {
    const [symbol, probability] = [...frame].sort((first, second) => second[1] - first[1])[0];
    if (symbol === SEPARATOR) words.unshift({ text: '', confidence: 1, distance: Infinity });
    else if (symbol !== BLANK && symbol !== previousSymbol) {
      words[0].text += symbol;
      words[0].confidence *= probability;
      words[0].distance = Math.min(words[0].distance, Math.abs(index - centerIndex));
    }
    previousSymbol = symbol;
  });
  const { text, confidence } = words.sort((first, second) => first.distance - second.distance)[0];
  return text ? { text: text.replace(/^['-]+|'+$/g, ''), confidence } : NO_WORD;
}

/** Returns the word nearest the center of `crop`. */
export async function recognizeCrop(
  crop: GrayImage,
  runModel: RunModel,
): Promise<RecognitionResult> {
  if (Math.min(crop.width, crop.height) < MIN_CROP_SIDE) return NO_WORD;
  for (const pixelCount of DETECTOR_PIXEL_COUNTS) {
    const line = await detectCenterLine(crop, pixelCount, runModel);
    if (line) return readCenterWord(crop, line.region, runModel);
  }
  return NO_WORD;
}
