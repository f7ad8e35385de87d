export type Utterance =
  /** Text that speech engines read correctly: a word, a checked respelling or a message. */
  | { kind: 'text'; text: string }
  /** One sound unit's ARPAbet phonemes: a fixed string or clip, or one blend of several (tion). */
  | { kind: 'phonemes'; phonemes: string[] }
  /** A syllable, onset or rime: ARPAbet phonemes voiced without a break. */
  | { kind: 'syllable'; phonemes: string[] }
  /** A word whose spelling an engine may misread (a heteronym): the phonemes of each syllable. */
  | { kind: 'word'; word: string; syllables: string[][] }
  /** The name of a letter, an apostrophe or a hyphen. */
  | { kind: 'letterName'; letter: string };

export interface UtteranceOptions {
  /** 1 is the engine's normal speed. */
  rate: number;
  /** Called at most once, when the audio starts. */
  onStart?: () => void;
}

/** `unavailable` means that nothing was heard: there is no voice, or the engine failed. */
export type UtteranceResult = 'completed' | 'interrupted' | 'unavailable';

export interface SpeechOutput {
  /**
   * Interrupts any current utterance and voices `utterance`. The promise never rejects, and it
   * settles within a bounded time even if the engine fires no callback.
   */
  speakUtterance(utterance: Utterance, options: UtteranceOptions): Promise<UtteranceResult>;
  stopSpeech(): void;
}
