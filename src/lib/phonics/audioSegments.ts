import { getLetterNameText } from './letterNames';
import { CLIP_BLENDS, getSounds, isVowelPhoneme, type Sound } from './phonemes';
import type { Utterance } from './speechOutput';
import { findCheckedText, getSpeechText } from './speechText';

export type AudioSource = { kind: 'text'; text: string } | { kind: 'clip'; phoneme: string };

/** Alternative sources of the same audio: each is tried only if the one before is unavailable. */
export type AudioSegment = AudioSource[];

function createTextSegment(text: string): AudioSegment {
  return [{ kind: 'text', text }];
}

function createSoundSegment(sound: Sound, prefersClip: boolean): AudioSegment {
  const clip: AudioSource = { kind: 'clip', phoneme: sound.phoneme };
  const text: AudioSource = { kind: 'text', text: sound.speechText };
  return prefersClip || sound.needsClip ? [clip, text] : [text, clip];
}

/** A table that fails to load is treated as having no text, so that clips play instead. */
function findAvailableText(...syllables: string[][]): Promise<string | null> {
  return findCheckedText(...syllables).catch(() => null);
}

async function planPhonemes(phonemes: string[], usePureSounds: boolean): Promise<AudioSegment[]> {
  const sounds = getSounds(phonemes);
  if (sounds.length === 1) return [createSoundSegment(sounds[0], usePureSounds)];

  const phoneme = phonemes.join(' ');
  if (CLIP_BLENDS.includes(phoneme)) {
    const fallbackSources = await getSpeechText(phonemes).then(createTextSegment, () => []);
    return [[{ kind: 'clip', phoneme }, ...fallbackSources]];
  }

  // The text of a consonant cluster ends in "uh".
  const allowsText = !usePureSounds || phonemes.some(isVowelPhoneme);
  const text = allowsText ? await findAvailableText(phonemes) : null;
  return text ? [createTextSegment(text)] : planPieces(sounds);
}

/** Plays the clips of the onset and then the rime, which may have a text of its own. */
async function planPieces(sounds: Sound[]): Promise<AudioSegment[]> {
  const clips = sounds.map((sound) => createSoundSegment(sound, true));
  const vowelIndex = sounds.findIndex((sound) => sound.category === 'vowel');
  if (vowelIndex <= 0) return clips;

  const rime = sounds.slice(vowelIndex).flatMap((sound) => sound.phoneme.split(' '));
  return [...clips.slice(0, vowelIndex), ...(await planPhonemes(rime, true))];
}

async function planWord(syllables: string[][]): Promise<AudioSegment[]> {
  // A word such as "shh" must not gain an "uh".
  if (!syllables.flat().some(isVowelPhoneme)) return planPhonemes(syllables.flat(), true);

  const wordText = await findAvailableText(...syllables);
  if (wordText) return [createTextSegment(wordText)];

  const texts = await Promise.all(syllables.map((phonemes) => findAvailableText(phonemes)));
  if (texts.every(Boolean)) return [createTextSegment(texts.join(' '))];

  const segments = await Promise.all(syllables.map((phonemes) => planPhonemes(phonemes, false)));
  return segments.flat();
}

/** Returns the segments that voice `utterance` when played in succession. */
export async function planAudioSegments(
  utterance: Utterance,
  usePureSounds: boolean,
): Promise<AudioSegment[]> {
  switch (utterance.kind) {
    case 'text':
      return [createTextSegment(utterance.text)];
    case 'letterName':
      return [createTextSegment(getLetterNameText(utterance.letter))];
    case 'phonemes':
    case 'syllable':
      return planPhonemes(utterance.phonemes, usePureSounds);
    case 'word':
      return planWord(utterance.syllables);
  }
}
