import { stripStress } from '../dictionary/phonemes';
import {
  transcribeWithEspeak,
  transcribeWithFlite,
  type Transcribe,
} from '../speech-engines/transcribe';

/** Each returns phonemes without stress digits. The faster engine is first. */
export const ENGINES: Record<string, Transcribe> = {
  flite: (texts) => transcribeWithFlite(texts).map(stripStress),
  'espeak-ng': (texts) => transcribeWithEspeak(texts).map(stripStress),
};
