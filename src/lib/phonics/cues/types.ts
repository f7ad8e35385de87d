import type { StudentProfile } from '../../store/profiles';
import type { Utterance } from '../speechOutput';

export type PhonicsOptions = Pick<StudentProfile, 'phonicsModel' | 'phonogramsAsUnit'>;

export type StepName = 'chunks' | 'sounds' | 'blend' | 'word';

/** One utterance, and the letters that are highlighted while it is heard. */
export interface Cue {
  /** Ascending indexes into the word. A split digraph's are not adjacent. */
  letterIndexes: number[];
  utterance: Utterance;
  /** Absent on a cue that leaves the current step unchanged. */
  step?: StepName;
  /** The letters outside these are dimmed. */
  focusIndexes?: number[];
  /** Voiced slowly, while the highlight sweeps across the letters. */
  isSweep?: boolean;
  /** Silence before the utterance. */
  delayMs?: number;
  /** How long the highlight outlasts the utterance. */
  holdMs?: number;
  /** Overrides the silence between this cue and the next. */
  gapMs?: number;
}

/** A dot marks one letter, a bar a phonogram, an arc a split digraph, a curve several sounds. */
export type Mark = 'dot' | 'bar' | 'arc' | 'curve';

/** A chunk, onset, rime, sound or letter, which a tap plays alone. */
export interface WordPart extends Pick<Cue, 'letterIndexes' | 'utterance'> {
  mark?: Mark;
}

export interface Step {
  name: StepName;
  parts: WordPart[];
  cues: Cue[];
}
