import { splitRows, splitWords } from './parseTable';

export const LETTER_NAMES = new Map(
  splitRows(`
  a EY1, b B IY1, c S IY1, d D IY1, e IY1, f EH1 F, g JH IY1, h EY1 CH, i AY1, j JH EY1, k K EY1
  l EH1 L, m EH1 M, n EH1 N, o OW1, p P IY1, q K Y UW1, r AA1 R, s EH1 S, t T IY1, u Y UW1, v V IY1
  w D AH1 B AH0 L Y UW0, x EH1 K S, y W AY1, z Z IY1
`),
);

/** The letters of each syllable, and its sounds. */
// prettier-ignore
export const ABBREVIATIONS: Record<string, [letters: string, phonemes: string][]> = {
  cs: [['cs', 'S IY Z']],
  Dr: [['D', 'D AA K'], ['r', 'T ER']],
  Mr: [['M', 'M IH S'], ['r', 'T ER']],
  Mrs: [['Mr', 'M IH S'], ['s', 'IH Z']],
  Ms: [['Ms', 'M IH Z']],
  OKed: [['O', 'OW'], ['Ked', 'K EY D']],
  OKing: [['O', 'OW'], ['K', 'K EY'], ['ing', 'IH NG']],
  OKs: [['O', 'OW'], ['Ks', 'K EY Z']],
  TVs: [['T', 'T IY'], ['Vs', 'V IY Z']],
};

/** Initialisms that children's books use. Each letter is a syllable and is voiced by its name. */
export const INITIALISMS = splitWords(`
  ABC ATM BBC BMX CD CPR DIY DJ DNA DVD FBI GPS HQ IQ OK PC PE SOS SUV TV UFO UK USA USB VIP
`);
