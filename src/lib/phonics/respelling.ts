import { isVowelPhoneme } from './phonemes';

/** Space-separated spellings, the most regular first. */
type SpellingTable = Partial<Record<string, string>>;

const ONSET_SPELLINGS: SpellingTable = {
  CH: 'ch tch',
  DH: 'th',
  F: 'f ph',
  G: 'g gh gu',
  HH: 'h',
  JH: 'j dj g',
  K: 'k c q',
  N: 'n kn',
  R: 'r wr rh',
  S: 's c ss',
  W: 'w wh u',
  ZH: 'zh j',
};

const CODA_SPELLINGS: SpellingTable = {
  B: 'b bb be',
  CH: 'ch tch',
  D: "d dd de ed 'd dde",
  DH: 'the th',
  F: 'f ff ph fe ffe',
  G: 'g gg gue',
  HH: 'h',
  JH: 'dge ge j',
  K: 'k ck c ke',
  L: 'l ll le lle',
  M: 'm mm me mme mb',
  N: 'n nn ne nne',
  NG: 'ng n',
  P: 'p pp pe ppe',
  R: 'r re rr',
  S: "s ss ce se 's sce",
  SH: 'sh sch',
  T: 't tt te ed tte',
  V: 'v ve vv vve',
  Z: "z s ze zz 's se",
  ZH: 'zh ge j',
};

const CLOSED_VOWEL_SPELLINGS: SpellingTable = {
  AA: 'o ah aa a',
  AE: 'a',
  AH: 'u uh o a',
  AO: 'aw au o oa',
  AW: 'ou ow au',
  AY: 'igh i y ie eye ei',
  EH: 'e eh ai a',
  ER: 'ur er ir',
  EY: 'ai ay a ey eigh',
  IH: 'i ih y ee',
  IY: 'ee ea ie',
  OW: 'oa oh o oe ow',
  OY: 'oi oy',
  UH: 'oo u ou',
  UW: 'oo ew u ue ooh',
};

const OPEN_VOWEL_SPELLINGS: SpellingTable = {
  AA: 'ah aah aa a',
  AE: 'a ah',
  AH: 'uh uhh a',
  AO: 'aw auh awe augh',
  AW: 'ow ough ao au ou',
  AY: 'igh ye y ie ai',
  EH: 'eh ehh e',
  ER: 'ur er ir urr',
  EY: 'ay ey eigh',
  IH: 'ih ihh i',
  IY: 'ee ea y eeh',
  OW: 'oh oe o ow',
  OY: 'oy oi',
  UH: 'oo uh',
  UW: 'oo ew ue ooh u ou ewe',
};

function getSpellingTable(phonemes: readonly string[], index: number): SpellingTable {
  if (isVowelPhoneme(phonemes[index])) {
    return index === phonemes.length - 1 ? OPEN_VOWEL_SPELLINGS : CLOSED_VOWEL_SPELLINGS;
  }
  return phonemes.slice(0, index).some(isVowelPhoneme) ? CODA_SPELLINGS : ONSET_SPELLINGS;
}

/** Returns the spellings of each phoneme at its position in a syllable, the most regular first. */
export function getSpellingOptions(phonemes: readonly string[]): string[][] {
  return phonemes.map((phoneme, index) =>
    (getSpellingTable(phonemes, index)[phoneme] ?? phoneme.toLowerCase()).split(' '),
  );
}

/** Appends "uh" to a consonant cluster, which an engine would otherwise read as letter names. */
export function addMissingVowel(phonemes: readonly string[]): readonly string[] {
  return phonemes.some(isVowelPhoneme) ? phonemes : [...phonemes, 'AH'];
}

/** Returns the most regular spelling of one syllable, which no engine has checked. */
export function respellSyllable(phonemes: readonly string[]): string {
  return getSpellingOptions(addMissingVowel(phonemes))
    .map((spellings) => spellings[0])
    .join('');
}
