import { inflectPhonemes } from '../morphology/inflections';
import type { Phonemes } from '../phonemes';
import { HETERONYMS } from '../tables/heteronyms';

interface HeteronymReading {
  phonemes: Phonemes;
  examplePhrase: string;
}

const DEFAULT_MARK = '*';

const readingsByForm = new Map<string, HeteronymReading[]>();

function addReading(headword: string, headwordPhonemes: Phonemes, phrase: string): void {
  const formPattern = `\\b(?:${headword}|${headword.replace(/e$/, '')}(s|es|ed|ing))\\b`;
  const match = new RegExp(formPattern).exec(phrase.toLowerCase());
  if (!match) throw new Error(`example phrase "${phrase}" has no form of "${headword}"`);

  const [form, suffix] = match;
  const reading = {
    phonemes: suffix ? inflectPhonemes(headword, headwordPhonemes, suffix) : headwordPhonemes,
    examplePhrase: phrase.replace(DEFAULT_MARK, ''),
  };
  const others = getHeteronymReadings(form);
  readingsByForm.set(
    form,
    phrase.startsWith(DEFAULT_MARK) ? [reading, ...others] : [...others, reading],
  );
}

/** Returns the readings of `word`, the default first; empty if it is not a heteronym. */
export function getHeteronymReadings(word: string): HeteronymReading[] {
  return readingsByForm.get(word) ?? [];
}

for (const [headword, readings] of Object.entries(HETERONYMS)) {
  for (const [phonemes, ...phrases] of readings) {
    for (const phrase of phrases) addReading(headword, phonemes, phrase);
  }
}
