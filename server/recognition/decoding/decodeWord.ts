import { addProbability, type Distribution, sortByProbability } from './distribution';
import { BLANK, type Frame, SEPARATOR } from './frames';

const BEAM_WIDTH = 16;
const MIN_PATH_PROBABILITY = 1e-5;
/** Ends a beam's key while its last character may continue into the next frame. */
const OPEN_SUFFIX = '+';
const LINE_END: Frame = new Map([[SEPARATOR, 1]]);
/** Quotation marks at either end and a leading dash. A final hyphen marks a line break and stays. */
const OUTER_PUNCTUATION = /^['-]+|'['-]*$|--+$/g;

/**
 * Returns the spellings of the word that covers frame `anchorIndex`, by CTC prefix beam search. A
 * separator before the anchor discards the prefix and one after it ends the word, so doubt about
 * the neighboring words neither fills the beam nor lowers a spelling's probability.
 */
export function decodeWord(frames: Frame[], anchorIndex: number): Distribution {
  const spellings: Distribution = new Map();
  let beams: Distribution = new Map([['', 1]]);
  for (const [frameIndex, frame] of [...frames, LINE_END].entries()) {
    const bestBeams = sortByProbability(beams).slice(0, BEAM_WIDTH);
    beams = new Map();
    for (const [key, beamProbability] of bestBeams) {
      const prefix = key.replace(OPEN_SUFFIX, '');
      for (const [symbol, symbolProbability] of frame) {
        const probability = beamProbability * symbolProbability;
        if (probability < MIN_PATH_PROBABILITY) continue;
        if (symbol === BLANK) {
          addProbability(beams, prefix, probability);
        } else if (symbol !== SEPARATOR) {
          const isRepeat = key.endsWith(symbol + OPEN_SUFFIX);
          addProbability(beams, isRepeat ? key : prefix + symbol + OPEN_SUFFIX, probability);
        } else if (frameIndex <= anchorIndex) {
          addProbability(beams, '', probability);
        } else {
          addProbability(spellings, prefix.replace(OUTER_PUNCTUATION, ''), probability);
        }
      }
    }
  }
  spellings.delete('');
  return new Map(sortByProbability(spellings).slice(0, BEAM_WIDTH));
}
