export interface Sound {
  /** ARPAbet without stress digits. Long u, which is taught as one sound, is "Y UW". */
  phoneme: string;
  category: 'vowel' | 'consonant';
  /** The fixed pronunciation string for the speech engine; a keyword phrase if `needsClip`. */
  speechText: string;
  /** True when no string gives this sound on every engine, so that its clip is played instead. */
  needsClip: boolean;
  exampleWord: string;
  /** The letters that spell the sound, at their first occurrence in `exampleWord`. */
  exampleGrapheme: string;
}

type SoundRow = [phoneme: string, speechText: string, exampleWord: string, exampleGrapheme: string];

const CLIP_PHONEMES = new Set(['AE', 'EH', 'IH', 'UH', 'AW', 'NG', 'ZH']);

const VOWEL_ROWS: SoundRow[] = [
  ['AE', 'the first sound in apple', 'apple', 'a'],
  ['EH', 'the first sound in elf', 'elf', 'e'],
  ['IH', 'the first sound in itch', 'itch', 'i'],
  ['AA', 'aah', 'octopus', 'o'],
  ['AH', 'uh', 'up', 'u'],
  ['EY', 'eigh', 'rain', 'ai'],
  ['IY', 'ee', 'feet', 'ee'],
  ['AY', 'eye', 'night', 'igh'],
  ['OW', 'owe', 'boat', 'oa'],
  ['Y UW', 'you', 'unicorn', 'u'],
  ['UW', 'ooh', 'moon', 'oo'],
  ['UH', 'the middle sound in book', 'book', 'oo'],
  ['AO', 'auh', 'saw', 'aw'],
  ['AW', 'the first sound in out', 'out', 'ou'],
  ['OY', 'oy', 'boy', 'oy'],
  ['ER', 'er', 'fern', 'er'],
];

const CONSONANT_ROWS: SoundRow[] = [
  ['B', 'buh', 'bat', 'b'],
  ['K', 'kuh', 'cat', 'c'],
  ['D', 'duh', 'dog', 'd'],
  ['F', 'fuh', 'fan', 'f'],
  ['G', 'guh', 'goat', 'g'],
  ['HH', 'huh', 'hat', 'h'],
  ['JH', 'juh', 'jam', 'j'],
  ['L', 'luh', 'leg', 'l'],
  ['M', 'muh', 'map', 'm'],
  ['N', 'nuh', 'net', 'n'],
  ['P', 'puh', 'pig', 'p'],
  ['R', 'ruh', 'red', 'r'],
  ['S', 'suh', 'sun', 's'],
  ['T', 'tuh', 'top', 't'],
  ['V', 'vuh', 'van', 'v'],
  ['W', 'wuh', 'web', 'w'],
  ['Y', 'yuh', 'yes', 'y'],
  ['Z', 'zuh', 'zip', 'z'],
  ['CH', 'chuh', 'chip', 'ch'],
  ['SH', 'shuh', 'ship', 'sh'],
  ['TH', 'thuh', 'thin', 'th'],
  ['DH', 'the', 'this', 'th'],
  ['NG', 'the last sound in ring', 'ring', 'ng'],
  ['ZH', 'the middle sound in treasure', 'treasure', 's'],
];

function createSounds(rows: SoundRow[], category: Sound['category']): Sound[] {
  return rows.map(([phoneme, speechText, exampleWord, exampleGrapheme]) => ({
    phoneme,
    category,
    speechText,
    needsClip: CLIP_PHONEMES.has(phoneme),
    exampleWord,
    exampleGrapheme,
  }));
}

/** The 40 taught sounds: CMUdict's 39 phonemes and long u. */
export const SOUNDS: readonly Sound[] = [
  ...createSounds(VOWEL_ROWS, 'vowel'),
  ...createSounds(CONSONANT_ROWS, 'consonant'),
];

/** Common syllables, rimes and units that no text gives on every engine; each has its own clip. */
export const CLIP_BLENDS = [
  'IH D',
  'IH JH',
  'ZH AH N',
  'ZH ER',
  'DH ER',
  'B Y UW',
  'UH K',
  'UH D',
  'UH T',
  'AE S',
  'K S',
];

const SOUNDS_BY_PHONEME = new Map(SOUNDS.map((sound) => [sound.phoneme, sound]));

export function isVowelPhoneme(phoneme: string): boolean {
  return SOUNDS_BY_PHONEME.get(phoneme)?.category === 'vowel';
}

/** Returns the sounds of `phonemes`, with Y UW joined as long u; unknown symbols are omitted. */
export function getSounds(phonemes: readonly string[]): Sound[] {
  const symbols = phonemes.join(' ').match(/Y UW|\S+/g) ?? [];
  return symbols.flatMap((symbol) => SOUNDS_BY_PHONEME.get(symbol) ?? []);
}

/** Returns the name of the file in assets/sounds for a `Sound.phoneme` or one of `CLIP_BLENDS`. */
export function getClipFileName(phoneme: string): string {
  return `${phoneme.replaceAll(' ', '').toLowerCase()}.wav`;
}
