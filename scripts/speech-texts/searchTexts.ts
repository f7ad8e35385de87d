import { SOUNDS } from '../../src/lib/phonics/phonemes';
import { addMissingVowel } from '../../src/lib/phonics/respelling';
import { getSyllableCandidates, getWordCandidates } from './candidates';
import { selectCorrectReadings } from './checkReadings';
import type { SpeechTarget } from './collectTargets';

type FindTexts = (targets: SpeechTarget[]) => (string | undefined)[];

/** Most searches end at their first candidate, so each round checks more than the one before. */
const ROUND_BOUNDARIES = [0, 1, 4, 20, Infinity];

/** Pronunciations that are equally standard in American English, such as "boss" with AA. */
const ACCEPTED_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/AE R/, 'EH R'],
  [/AH R/, 'ER'],
  [/AO(?! R)/, 'AA'],
  [/(Y|CH|JH|SH) UH R/, '$1 ER'],
  [/Y AH$/, 'Y UW'],
  [/NG K TH/, 'NG TH'],
  [/N S$/, 'N T S'],
];

export function getPronunciation({ syllables }: SpeechTarget): string {
  return addMissingVowel(syllables.flat()).join(' ');
}

function getCandidates({ syllables, stressedIndex }: SpeechTarget): string[] {
  return syllables.length > 1
    ? getWordCandidates(syllables, stressedIndex)
    : getSyllableCandidates(addMissingVowel(syllables[0]));
}

export function createVariant(target: SpeechTarget): SpeechTarget {
  const syllables = target.syllables.map((phonemes) =>
    ACCEPTED_VARIANTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      phonemes.join(' '),
    ).split(' '),
  );
  return { ...target, syllables };
}

function findFixedString(target: SpeechTarget): string | undefined {
  const pronunciation = getPronunciation(target);
  return SOUNDS.find((sound) => sound.phoneme === pronunciation && !sound.needsClip)?.speechText;
}

/** Returns each target's first candidate that every engine reads correctly. */
function findCheckedTexts(targets: SpeechTarget[]): (string | undefined)[] {
  const texts: (string | undefined)[] = [];
  const candidates = targets.map(getCandidates);
  for (let round = 1; round < ROUND_BOUNDARIES.length; round++) {
    const readings = targets.flatMap((target, index) =>
      (texts[index] ? [] : candidates[index])
        .slice(ROUND_BOUNDARIES[round - 1], ROUND_BOUNDARIES[round])
        .map((text) => ({ index, text, pronunciation: getPronunciation(target) })),
    );
    for (const { index, text } of selectCorrectReadings(readings)) texts[index] ??= text;
  }
  return texts;
}

/** In order of preference. A device's lexicon holds a common word even if Flite's does not. */
const STRATEGIES: FindTexts[] = [
  (targets) => targets.map(findFixedString),
  findCheckedTexts,
  (targets) => targets.map((target) => target.homophone),
  (targets) => findCheckedTexts(targets.map(createVariant)),
];

/** Returns the speech text of each of `targets` for which one is found. */
export function searchTexts(targets: readonly SpeechTarget[]): Map<SpeechTarget, string> {
  const texts = new Map<SpeechTarget, string>();
  for (const findTexts of STRATEGIES) {
    const remainingTargets = targets.filter((target) => !texts.has(target));
    findTexts(remainingTargets).forEach((text, index) => {
      if (text) texts.set(remainingTargets[index], text);
    });
  }
  return texts;
}
