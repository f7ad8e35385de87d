/**
 * The packed form of an entry is `word;sounds[;lemma[;examplePhrase]]`, for example
 * `replied;rE|pl2Id;reply`. The lemma is omitted when it equals the word.
 *
 * In `sounds`, `|` separates syllables. A unit is its letter count (omitted when 1), then its
 * phoneme codes joined by `+` (`_` if silent, `^` for the e of a split digraph), then `!` if it is
 * irregular.
 */
import { hasVowelSound, joinGraphemes } from './soundUnits';
import type { DictionaryEntry, SoundUnit } from './types';

/** An entry before its speech texts are looked up. */
export type StoredEntry = Omit<DictionaryEntry, 'syllableSpeechTexts'>;

const FIELD_SEPARATOR = ';';
const SYLLABLE_SEPARATOR = '|';
const SILENT_CODE = '_';
const LINKED_CODE = '^';
const UNIT_PATTERN = /(\d?)([a-z](?:\+[a-z])*|[_^])(!?)/gi;

// prettier-ignore
const CODE_BY_PHONEME: Record<string, string> = {
  AE: 'a', EH: 'e', IH: 'i', AA: 'o', AH: 'u', EY: 'A', IY: 'E', AY: 'I', OW: 'O', UW: 'U',
  AO: 'Q', UH: 'V', AW: 'W', OY: 'Y', ER: 'R',
  B: 'b', CH: 'C', D: 'd', DH: 'D', F: 'f', G: 'g', HH: 'h', JH: 'j', K: 'k', L: 'l', M: 'm',
  N: 'n', NG: 'N', P: 'p', R: 'r', S: 's', SH: 'S', T: 't', TH: 'T', V: 'v', W: 'w', Y: 'y',
  Z: 'z', ZH: 'Z',
};
const PHONEME_BY_CODE = Object.fromEntries(
  Object.entries(CODE_BY_PHONEME).map(([phoneme, code]) => [code, phoneme]),
);

/** Capitalized words that are not names: I and its contractions, titles and initialisms. */
const CAPITALIZED_COMMON_WORD = /^(I('\w+)?|Mrs?|Ms|Dr|[A-Z]{2}\w*)$/;

function packUnit({ grapheme, phoneme, linkedUnitIndex, isIrregular }: SoundUnit): string {
  const silentCode = linkedUnitIndex === undefined ? SILENT_CODE : LINKED_CODE;
  const codes = phoneme.split(' ').map((symbol) => CODE_BY_PHONEME[symbol]);
  const letterCount = grapheme.length > 1 ? grapheme.length : '';
  return `${letterCount}${phoneme ? codes.join('+') : silentCode}${isIrregular ? '!' : ''}`;
}

export function packEntry(entry: StoredEntry): string {
  const { word, lemma, units, examplePhrase } = entry;
  const sounds = units.map((syllable) => syllable.map(packUnit).join('')).join(SYLLABLE_SEPARATOR);
  const fields = [word, sounds];
  if (lemma !== word || examplePhrase) fields.push(lemma);
  if (examplePhrase) fields.push(examplePhrase);
  return fields.join(FIELD_SEPARATOR);
}

/** Decodes the units of the syllable with which `letters` starts. */
function unpackSyllable(packedSyllable: string, letters: string): SoundUnit[] {
  const units: SoundUnit[] = [];
  let offset = 0;
  for (const [, letterCount, codes, irregularMark] of packedSyllable.matchAll(UNIT_PATTERN)) {
    const grapheme = letters.slice(offset, offset + Number(letterCount || 1));
    const symbols = codes.split('+').map((code) => PHONEME_BY_CODE[code] ?? '');
    units.push({
      grapheme,
      phoneme: symbols.join(' '),
      isPhonogram: grapheme.length > 1,
      ...(codes === LINKED_CODE && { linkedUnitIndex: units.findIndex(hasVowelSound) }),
      ...(irregularMark !== '' && { isIrregular: true }),
    });
    offset += grapheme.length;
  }
  return units;
}

export function unpackEntry(packedEntry: string): StoredEntry {
  const [word, sounds, lemma = word, examplePhrase] = packedEntry.split(FIELD_SEPARATOR);
  const units: SoundUnit[][] = [];
  for (const packedSyllable of sounds.split(SYLLABLE_SEPARATOR)) {
    units.push(unpackSyllable(packedSyllable, word.slice(joinGraphemes(units.flat()).length)));
  }
  return {
    word,
    lemma,
    syllables: units.map(joinGraphemes),
    units,
    isName: /^[A-Z]/.test(word) && !CAPITALIZED_COMMON_WORD.test(word),
    ...(examplePhrase && { examplePhrase }),
  };
}

/** Returns the lookup key of `packedEntry`. A shard is sorted by this key. */
export function getPackedKey(packedEntry: string): string {
  return packedEntry.slice(0, packedEntry.indexOf(FIELD_SEPARATOR)).toLowerCase();
}
