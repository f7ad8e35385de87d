import type { DictionaryEntry } from '../../dictionary/types';
import { hasChunks, segmentWord } from './phonicsModels';
import type { Cue, PhonicsOptions, Step, StepName, WordPart } from './types';
import { createGroupPart, createLetterPart, createWholeWordPart } from './wordParts';
import { getLetterIndexes, getSyllableGroups } from './wordSounds';

export const ATTEMPT_PROMPT = 'Now you say it.';

const INITIAL_DELAY_MS = 1000;
const STEP_DELAY_MS = 400;
const ATTEMPT_DURATION_MS = 2500;

/** Returns a cue that speaks `text` and highlights nothing. */
export function createMessageCue(text: string): Cue {
  return { letterIndexes: [], utterance: { kind: 'text', text } };
}

function createStep(name: StepName, parts: WordPart[], cues: Cue[]): Step {
  return {
    name,
    parts,
    cues: cues.map((cue, index) => ({
      ...cue,
      step: name,
      delayMs: index === 0 ? STEP_DELAY_MS : 0,
    })),
  };
}

function planBlendCues(chunks: WordPart[], wholeWord: WordPart): Cue[] {
  const parts = chunks.length > 1 ? [...chunks, wholeWord] : chunks;
  return parts.map((part) => ({ ...part, isSweep: true }));
}

/** The heteronym is respelled, because an engine could choose its other reading. */
function planExampleCues({
  word,
  examplePhrase = '',
  syllableSpeechTexts,
}: DictionaryEntry): Cue[] {
  const wordPattern = new RegExp(`\\b${word}\\b`, 'i');
  if (!wordPattern.test(examplePhrase)) return [];
  return [createMessageCue(examplePhrase.replace(wordPattern, syllableSpeechTexts.join(' ')))];
}

function planWordCues(entry: DictionaryEntry, wholeWord: WordPart): Cue[] {
  const prompt: Cue = {
    letterIndexes: wholeWord.letterIndexes,
    utterance: { kind: 'text', text: ATTEMPT_PROMPT },
    holdMs: ATTEMPT_DURATION_MS,
  };
  return [prompt, wholeWord, ...planExampleCues(entry)];
}

/** Returns the steps that sound out `entry`, in order. */
export function planSteps(
  entry: DictionaryEntry,
  { phonicsModel, phonogramsAsUnit }: PhonicsOptions,
): Step[] {
  const syllables = getSyllableGroups(entry);
  const chunks = syllables.map(createGroupPart);
  const wholeWord = createWholeWordPart(entry);
  const segmentation = segmentWord(phonicsModel, { word: entry.word, syllables, phonogramsAsUnit });
  return [
    ...(hasChunks(phonicsModel) ? [createStep('chunks', chunks, chunks)] : []),
    createStep('sounds', segmentation.soundParts, segmentation.soundCues),
    createStep('blend', segmentation.blendParts, planBlendCues(chunks, wholeWord)),
    createStep('word', [wholeWord], planWordCues(entry, wholeWord)),
  ];
}

export function getStepCues(steps: Step[]): Cue[] {
  return steps.flatMap((step) => step.cues);
}

/** Returns the cues of all `steps`, after a pause in which the child looks at the word. */
export function planInitialCues(steps: Step[]): Cue[] {
  const [firstCue, ...laterCues] = getStepCues(steps);
  return [{ ...firstCue, delayMs: INITIAL_DELAY_MS }, ...laterCues];
}

/** Returns a cue for each of `parts`, whose highlight also covers the letters before it. */
export function planSlideCues(word: string, parts: WordPart[]): Cue[] {
  return parts.map(({ letterIndexes, utterance }, partIndex) => {
    const voicedIndexes = parts.slice(0, partIndex + 1).flatMap((part) => part.letterIndexes);
    return {
      utterance,
      gapMs: 0,
      letterIndexes: getLetterIndexes(word).filter(
        (index) => index < letterIndexes[0] || voicedIndexes.includes(index),
      ),
    };
  });
}

export function planSpellingCues(word: string): Cue[] {
  return getLetterIndexes(word).map((letterIndex) => createLetterPart(word, letterIndex));
}
