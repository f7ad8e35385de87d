import { chooseWord, type WordChoice } from './decoding/chooseWord';
import type { Lexicon } from './decoding/lexicon';
import { detectCenterLine } from './detectCenterLine';
import { getCenteredRegion } from './imaging/regions';
import { readCenterWord, type Reading } from './readCenterWord';
import { readStrokeWord } from './readStrokeWord';
import type { GrayImage, RecognitionResult, RunModel } from './types';

interface Models {
  runModel: RunModel;
  lexicon: Lexicon;
}

/** Each pass detects at another scale and reads at another width, so their errors differ. */
const DETECTION_PASSES = [
  { pixelCount: 7000, stretch: 1 },
  { pixelCount: 18_000, stretch: 1.4 },
  { pixelCount: 2500, stretch: 1.15 },
];
/** Condensed print costs less to read, and a doubtful result is read again anyway. */
const WHOLE_CROP_STRETCH = 0.75;
/** In crop heights. */
const WHOLE_CROP_PADDING = 0.1;
const MIN_TIGHT_COVERAGE = 0.5;
const MAX_LETTER_CROP_ASPECT = 1.4;
/** In line heights. A reading from farther away is of another word: the detector missed ours. */
const MAX_CENTER_DISTANCE = 0.75;
const CONCLUSIVE_POSTERIOR = 0.95;
const CONCLUSIVE_SUPPORT = 0.5;
const MIN_POSTERIOR = 0.15;
/** For one or two characters, which is what shapes in a picture are read as. */
const MIN_SHORT_WORD_POSTERIOR = 0.45;
/** The posterior understates the measured accuracy; this power of it is closer and still safe. */
const CALIBRATION_EXPONENT = 0.7;
/** A short word that may be a lone "I" between slices of its neighbors, as "did" from "d I d". */
const POSSIBLE_STROKE_WORD = /^.?[il1].?$/i;
const STROKE_WORD_CONFIDENCE = 0.85;
const MIN_CROP_SIDE = 6;
const NO_WORD: RecognitionResult = { text: '', confidence: 0 };

function isConclusive(word: WordChoice | undefined): boolean {
  return !!word && word.posterior >= CONCLUSIVE_POSTERIOR && word.support >= CONCLUSIVE_SUPPORT;
}

function isCredible({ text, posterior }: WordChoice): boolean {
  return posterior >= (text.length > 2 ? MIN_POSTERIOR : MIN_SHORT_WORD_POSTERIOR);
}

function isCentered(reading: Reading): boolean {
  return reading.centerDistance <= MAX_CENTER_DISTANCE;
}

/** Returns true if `word` is all that `reading` found, and spans most of the crop. */
function isTightCrop({ letterCount, coverage }: Reading, word: WordChoice): boolean {
  return letterCount > 1 && word.text.length >= letterCount && coverage >= MIN_TIGHT_COVERAGE;
}

/** The detector often misses a lone letter, but shapes and edges in pictures read as one too. */
function isCredibleUndetected(word: WordChoice, crop: GrayImage): boolean {
  const isLetterCrop = word.text !== 'I' && crop.width < MAX_LETTER_CROP_ASPECT * crop.height;
  return isConclusive(word) && (word.text.length > 1 || isLetterCrop);
}

function combineReadings(readings: Reading[], lexicon: Lexicon): WordChoice | undefined {
  // A lone letter away from the center is usually the edge of a page or of a picture.
  const selection = readings.some(isCentered)
    ? readings.filter(isCentered)
    : readings.filter(({ letterCount }) => letterCount > 1);
  return chooseWord(
    selection.map(({ spellings }) => spellings),
    lexicon,
  );
}

/** Reads the whole crop as one line, then detected lines until the readings are conclusive. */
async function readWithModels(
  crop: GrayImage,
  { runModel, lexicon }: Models,
): Promise<WordChoice | undefined> {
  const wholeCrop = getCenteredRegion(
    crop,
    crop.width + WHOLE_CROP_PADDING * crop.height,
    crop.height,
  );
  const wholeReading = await readCenterWord(crop, wholeCrop, WHOLE_CROP_STRETCH, runModel);
  const wholeWord = wholeReading && chooseWord([wholeReading.spellings], lexicon);
  const readings = wholeWord && isTightCrop(wholeReading, wholeWord) ? [wholeReading] : [];

  let word = readings.length > 0 && isConclusive(wholeWord) ? wholeWord : undefined;
  for (const { pixelCount, stretch } of DETECTION_PASSES) {
    if (isConclusive(word) && readings.some(isCentered)) break;
    const line = await detectCenterLine(crop, pixelCount, runModel);
    const reading = line && (await readCenterWord(crop, line, stretch, runModel));
    if (!reading) continue;
    readings.push(reading);
    word = combineReadings(readings, lexicon);
  }
  return word ?? (wholeWord && isCredibleUndetected(wholeWord, crop) ? wholeWord : undefined);
}

/** Returns the word nearest the center of `crop`. */
export async function recognizeCrop(crop: GrayImage, models: Models): Promise<RecognitionResult> {
  if (Math.min(crop.width, crop.height) < MIN_CROP_SIDE) return NO_WORD;
  const word = await readWithModels(crop, models);
  if (!word || !isConclusive(word) || POSSIBLE_STROKE_WORD.test(word.text)) {
    const text = readStrokeWord(crop);
    if (text && text !== word?.text) return { text, confidence: STROKE_WORD_CONFIDENCE };
  }
  if (!word || !isCredible(word)) return NO_WORD;
  const confidence = word.posterior ** CALIBRATION_EXPONENT;
  return { text: word.text, confidence: Number(confidence.toFixed(2)) };
}
