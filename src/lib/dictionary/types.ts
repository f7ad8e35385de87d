/** One grapheme and the sound it spells. */
export interface SoundUnit {
  grapheme: string;
  /** ARPAbet without stress digits, space-separated ("K S" for x); empty for a silent letter. */
  phoneme: string;
  /** True for a multi-letter grapheme that is taught as one unit. */
  isPhonogram: boolean;
  /** On the e of a split digraph: the index of its vowel unit in the same syllable. */
  linkedUnitIndex?: number;
  /** True when the grapheme-phoneme pair is outside the taught correspondences. */
  isIrregular?: boolean;
}

/** One pronunciation of one surface form. */
export interface DictionaryEntry {
  /** Lower case, except for names, "I", titles and initialisms. */
  word: string;
  lemma: string;
  /** Concatenate to `word`. */
  syllables: string[];
  /** One list per syllable; its graphemes concatenate to that syllable. */
  units: SoundUnit[][];
  isName: boolean;
  /** The text given to the speech engine for each syllable. */
  syllableSpeechTexts: string[];
  /** On a heteronym: a short phrase that uses this pronunciation. */
  examplePhrase?: string;
}

export interface Dictionary {
  /** Returns each pronunciation of the raw `input`, the default first; empty if it is unknown. */
  findEntries(input: string): Promise<DictionaryEntry[]>;
  /** Returns up to three common words that the unknown `input` may be a misspelling of. */
  suggestWords(input: string): Promise<string[]>;
}
