import { splitRows } from './parseTable';

export const LETTER_NAMES = new Map(
  splitRows(`
  a EY1, b B IY1, c S IY1, d D IY1, e IY1, f EH1 F, g JH IY1, h EY1 CH, i AY1, j JH EY1, k K EY1
  l EH1 L, m EH1 M, n EH1 N, o OW1, p P IY1, q K Y UW1, r AA1 R, s EH1 S, t T IY1, u Y UW1, v V IY1
  x EH1 K S, y W AY1, z Z IY1
`),
);

/** Titles, with the sound of each syllable after its letters. */
export const ABBREVIATIONS: Record<string, [letters: string, phonemes: string][]> = {
  Dr: [
    ['D', 'D AA K'],
    ['r', 'T ER'],
  ],
  Mr: [
    ['M', 'M IH S'],
    ['r', 'T ER'],
  ],
  Mrs: [
    ['Mr', 'M IH S'],
    ['s', 'IH Z'],
  ],
  Ms: [['Ms', 'M IH Z']],
};

/** Words whose CMUdict transcription is wrong, or whose first variant is a poor default. */
export const CORRECTED_PRONUNCIATIONS = new Map(
  splitRows(`
  a AH0, the DH AH0
`),
);

/** Sound words and picture-book words that no source has. */
export const ADDITIONAL_PRONUNCIATIONS = new Map(
  splitRows(`
  aah AA1, achoo AH0 CH UW1, argh AA1 R G, aargh AA1 R G, atishoo AH0 T IH1 SH UW0, aw AO1
  boing B OY1 NG, brr B ER1, brrr B ER1, choo CH UW1, eek IY1 K, ew IY1 UW0, grr G ER1, grrr G ER1
  haha HH AA1 HH AA2, hmm HH M, hoo HH UW1, kaboom K AH0 B UW1 M, kerplunk K ER0 P L AH1 NG K
  sh SH, shh SH, shhh SH, ssh SH, mmm M, psst P S T, zzz Z
  whee W IY1, whoo HH UW1, woohoo W UW1 HH UW2, yay Y EY1
`),
);
