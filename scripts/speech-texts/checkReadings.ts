import { ENGINES } from './engines';

export interface Reading {
  text: string;
  /** The space-separated ARPAbet phonemes that `text` should be read as. */
  pronunciation: string;
}

/** Notations that American English does not tell apart, such as "ear" as IY R or IH R. */
const EQUIVALENT_NOTATIONS: [pattern: RegExp, replacement: string][] = [
  [/R R/g, 'R'],
  [/(AY|AW|OY) ER/g, '$1 R'],
  [/IY R/g, 'IH R'],
  [/EY R/g, 'EH R'],
  [/UW R/g, 'UH R'],
  [/OW R/g, 'AO R'],
];

export function normalizePronunciation(pronunciation: string): string {
  return EQUIVALENT_NOTATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    pronunciation,
  );
}

/** Returns the `readings` whose text every engine reads as its pronunciation, in their order. */
export function selectCorrectReadings<T extends Reading>(readings: readonly T[]): readonly T[] {
  return Object.values(ENGINES).reduce((remaining, transcribe) => {
    const texts = [...new Set(remaining.map((reading) => reading.text))];
    const transcriptions = new Map(
      transcribe(texts).map((phonemes, index) => [texts[index], normalizePronunciation(phonemes)]),
    );
    return remaining.filter(
      ({ text, pronunciation }) =>
        transcriptions.get(text) === normalizePronunciation(pronunciation),
    );
  }, readings);
}
