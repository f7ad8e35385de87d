/**
 * Writes the table of pronunciations for words that CMUdict lacks. espeak-ng's answer is accepted
 * when the spelling accounts for it and enough independent methods agree. Needs the Debian packages
 * espeak-ng, flite and festlex-cmu.
 */
import { readFileSync } from 'node:fs';

import { transcribeWithEspeak, transcribeWithFlite } from '../speech-engines/transcribe';
import { isSamePronunciation, type Phonemes } from './phonemes';
import { trainAnalogyModel } from './pronunciation/analogyModel';
import {
  getCmudictPronunciations,
  getTablePronunciations,
} from './pronunciation/attestedPronunciations';
import { createAnalyzer, findProductiveComposition } from './pronunciation/createAnalyzer';
import { isTrustedPronunciation } from './pronunciation/engineEvidence';
import { writeEnginePronunciations } from './pronunciation/engineTable';
import { isWord, VOCABULARY } from './sources/vocabulary';

/** CMUdict 0.4, which flite's lexicon and letter-to-sound rules were built from. */
const FLITE_LEXICON_PATH = '/usr/share/festival/dicts/cmu/cmudict-0.4.out';

const baseAnalyzer = createAnalyzer(() => undefined);

/** Unlike CMUdict, espeak-ng writes a linking r, a short i before a vowel, and NG in prefixes. */
function applyCmudictConventions(phonemes: Phonemes): Phonemes {
  return phonemes
    .replace(/(R\d?) R/g, '$1')
    .replace(/IH[02] (?=[AEIOU])/g, 'IY0 ')
    .replace(/Y UH0/g, 'Y AH0')
    .replace(/^(\w\w[02]) NG/, '$1 N');
}

function findAgreedPronunciations(words: string[], trainingWords: string[]): Map<string, Phonemes> {
  const predictByAnalogy = trainAnalogyModel(
    trainingWords.map((word) => [word, getCmudictPronunciations(word)[0]]),
  );
  const fliteTranscriptions = transcribeWithFlite(words);
  const pronunciations = new Map<string, Phonemes>();
  const espeakTranscriptions = transcribeWithEspeak(words).map(applyCmudictConventions);
  espeakTranscriptions.forEach((phonemes, index) => {
    const word = words[index];
    const isTrusted = isTrustedPronunciation(word, phonemes, {
      flite: fliteTranscriptions[index],
      analogy: predictByAnalogy(word),
      compositions: baseAnalyzer.listCompositions(word).map((composition) => composition.phonemes),
    });
    if (isTrusted) pronunciations.set(word, phonemes);
  });
  return pronunciations;
}

function printAccuracy(pronunciations: Map<string, Phonemes>, testWords: Set<string>): void {
  const results = [...pronunciations]
    .filter(([word]) => testWords.has(word))
    .map(([word, phonemes]) =>
      getCmudictPronunciations(word).some((expected) => isSamePronunciation(phonemes, expected)),
    );
  console.log(`${results.filter(Boolean).length} of ${results.length} unseen words match CMUdict`);
}

/** Leaves out the words that can be built from another word of the table, such as its plurals. */
function selectRootPronunciations(pronunciations: Map<string, Phonemes>): Map<string, Phonemes> {
  const requestedWords = new Set<string>();
  const analyzer = createAnalyzer((word) => {
    requestedWords.add(word);
    return pronunciations.get(word);
  });
  for (const word of pronunciations.keys()) analyzer.analyzeWord(word);
  return new Map([...pronunciations].filter(([word]) => requestedWords.has(word)));
}

const words = [...VOCABULARY.keys()]
  .filter(
    (word) => isWord(word) && /^[a-z]{3,}$/.test(word) && getTablePronunciations(word).length === 0,
  )
  .sort();
const attestedWords = new Set(words.filter((word) => getCmudictPronunciations(word).length > 0));
const fliteWords = new Set(readFileSync(FLITE_LEXICON_PATH, 'utf8').match(/(?<=^\(")\w+/gm));
const rootWords = words.filter(
  (word) => !findProductiveComposition(baseAnalyzer.listCompositions(word)),
);
const testWords = new Set(
  rootWords.filter((word) => attestedWords.has(word) && !fliteWords.has(word)),
);

const pronunciations = findAgreedPronunciations(
  rootWords.filter((word) => testWords.has(word) || !attestedWords.has(word)),
  [...attestedWords].filter((word) => !testWords.has(word)),
);
printAccuracy(pronunciations, testWords);
writeEnginePronunciations(selectRootPronunciations(pronunciations));
