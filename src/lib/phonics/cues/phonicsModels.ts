import type { PhonicsModel } from '../../store/profiles';
import type { Cue, WordPart } from './types';
import { createGroupPart, createSoundPart, createSoundParts } from './wordParts';
import { joinSyllableSounds, type SoundGroup, splitOnsetAndRime } from './wordSounds';

interface ModelInput {
  word: string;
  syllables: SoundGroup[];
  phonogramsAsUnit: boolean;
}

/** How a phonics model takes a word, or a piece of one, apart. */
interface Segmentation {
  soundParts: WordPart[];
  soundCues: Cue[];
  /** Phonograms are whole here under either setting, because the blend is where they are heard. */
  blendParts: WordPart[];
}

function concatenateSegmentations(segmentations: Segmentation[]): Segmentation {
  return {
    soundParts: segmentations.flatMap(({ soundParts }) => soundParts),
    soundCues: segmentations.flatMap(({ soundCues }) => soundCues),
    blendParts: segmentations.flatMap(({ blendParts }) => blendParts),
  };
}

function appendGroupCue(segmentation: Segmentation, group: SoundGroup): Segmentation {
  return { ...segmentation, soundCues: [...segmentation.soundCues, createGroupPart(group)] };
}

function segmentBySound(input: ModelInput, sounds: SoundGroup['sounds']): Segmentation {
  const soundParts = createSoundParts(input.word, sounds, input.phonogramsAsUnit);
  return { soundParts, soundCues: soundParts, blendParts: sounds.map(createSoundPart) };
}

function segmentOnsetOrRime(input: ModelInput, group: SoundGroup): Segmentation {
  const bySound = segmentBySound(input, group.sounds);
  if (group.sounds.length === 1) return bySound;

  const parts = [createGroupPart(group)];
  const hasSpelledPhonogram = bySound.soundParts.length > group.sounds.length;
  return hasSpelledPhonogram
    ? { ...appendGroupCue(bySound, group), blendParts: parts }
    : { soundParts: parts, soundCues: parts, blendParts: parts };
}

function segmentByOnsetAndRime(input: ModelInput, syllable: SoundGroup): Segmentation {
  const groups = splitOnsetAndRime(syllable);
  const segmentation = concatenateSegmentations(
    groups.map((group) => segmentOnsetOrRime(input, group)),
  );
  // With no onset, the rime is already the syllable.
  return groups.length === 1 ? segmentation : appendGroupCue(segmentation, syllable);
}

function segmentEachSyllable(
  { syllables }: ModelInput,
  segmentSyllable: (syllable: SoundGroup) => Segmentation,
): Segmentation {
  return concatenateSegmentations(
    syllables.map((syllable) => {
      const { soundCues, ...parts } = segmentSyllable(syllable);
      const focusIndexes = syllable.letterIndexes;
      return { ...parts, soundCues: soundCues.map((cue) => ({ ...cue, focusIndexes })) };
    }),
  );
}

export function segmentWord(phonicsModel: PhonicsModel, input: ModelInput): Segmentation {
  switch (phonicsModel) {
    case 'blended':
      return segmentEachSyllable(input, ({ sounds }) => segmentBySound(input, sounds));
    case 'synthetic':
      return segmentBySound(input, joinSyllableSounds(input.word, input.syllables));
    case 'analytic':
      return segmentEachSyllable(input, (syllable) => segmentByOnsetAndRime(input, syllable));
  }
}

export function hasChunks(phonicsModel: PhonicsModel): boolean {
  return phonicsModel !== 'synthetic';
}
