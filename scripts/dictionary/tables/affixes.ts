import type { Phonemes } from '../phonemes';
import { splitRows, splitWords } from './parseTable';

/** Suffixes that leave the sounds of their stem unchanged, so a word can be built from them. */
export const NEUTRAL_SUFFIXES = new Map(
  splitRows(`
  able AH0 B AH0 L, ably AH0 B L IY0, dom D AH0 M, er ER0, ful F AH0 L, hood HH UH2 D, ish IH0 SH
  less L AH0 S, like L AY2 K, ly L IY0, ment M AH0 N T, ness N AH0 S, ship SH IH2 P, some S AH0 M
  ward W ER0 D, wise W AY2 Z, y IY0, n't AH0 N T
`),
);

/** Suffixes that mark a boundary in a word whose pronunciation is already known. */
export const BOUNDARY_SUFFIXES: [suffix: string, phonemes: Phonemes][] = splitRows(`
  age IH0 JH, al AH0 L, ance AH0 N S, ant AH0 N T, ary EH2 R IY0, ee IY1, en AH0 N, ence AH0 N S
  ent AH0 N T, ern ER0 N, ery ER0 IY0, ess AH0 S, ible AH0 B AH0 L, ie IY0, ism IH2 Z AH0 M
  ist IH0 S T, ise AY2 Z, ize AY2 Z, let L AH0 T, ling L IH0 NG, or ER0, ous AH0 S, ry R IY0
  ster S T ER0, teen T IY1 N, ty T IY0
`);

export const PREFIXES: [prefix: string, phonemes: Phonemes][] = splitRows(`
  a AH0, anti AE2 N T IY0, be B IH0, bi B AY0, co K OW0, de D IY0, dis D IH0 S, em EH0 M, en EH0 N
  fore F AO2 R, im IH0 M, in IH0 N, inter IH2 N T ER0, micro M AY2 K R OW0, mid M IH2 D
  mis M IH0 S, multi M AH2 L T IY0, non N AA2 N, out AW2 T, over OW2 V ER0, pre P R IY0, re R IY0
  semi S EH2 M IY0, sub S AH0 B, super S UW2 P ER0, trans T R AE2 N S, trans T R AE2 N Z
  tri T R AY0, un AH0 N, under AH2 N D ER0, up AH2 P
`);

/** Prefixes that too often change the stress, or only look like a prefix, to build a word from. */
export const BOUNDARY_PREFIXES = new Set(splitWords('a be bi co de em en im in trans tri'));

/** The only two-letter words that may start a compound. */
export const SHORT_COMPOUND_MODIFIERS = new Set(splitWords('by in it my no on ox up'));

/** The only short words that start with a vowel and may end a compound; not err|and, vamp|ire. */
export const SHORT_COMPOUND_HEADS = new Set(
  splitWords('age air all arm egg end eye off oil on one out up use'),
);

/** Words that form a compound with any noun, however short. */
export const FREE_COMPOUND_HEADS = new Set(splitWords('holder keeper maker owner wear worker'));

/** Words that more often spell an affix than a part of a compound: mace|rate, intro|version. */
export const AFFIX_HOMOGRAPHS = new Set(
  splitWords('ability able ally condo diction faction idly intro rate ration rite scent stress'),
);

/** Final parts of compounds that lose their full vowel: postman, woodland. */
export const REDUCED_COMPOUND_HEADS = new Map(
  splitRows('land L AH0 N D, man M AH0 N, men M AH0 N'),
);

/** Words that have the spelling and the sounds of two parts, but are not made of them. */
export const UNDIVIDED_WORDS = new Set(
  splitWords(`
  analcite antagonise antagonize antelope antithesis archespore archimage auramine berylline
  bootstrap burger cachepot cartridge castrate catsup chiliarch chinaware choregraphic computerise
  concertante cooper counter divagate firedrake forbiddance forty halfpence handicap herbaria
  idealist impend implicit implode implore importunity impunity injury intonational metropolitical
  monophony oceanaria palsgrave pantheist partridge pitapat plangent portend portray prefectoral
  radiometer rampant sagacity sagamore scandent sidereal soupcon spathose stranger template tender
  thermostat threepence tourbillion urgent vigilante
`),
);

/** British spellings, each with the American spelling that has the same sounds. */
export const BRITISH_SPELLINGS: [pattern: RegExp, american: string][] = [
  [/(?<=..)our/, 'or'],
  [/(?<=..[iy])s(?=e|ing|ation|able)/, 'z'],
  [/(?<=[bght])re(?!d)/, 'er'],
  [/(?<=[bght])r(?=ed$|ing$)/, 'er'],
  [/(?<=[aeiou].*[aeiou])ll(?=ed|ing|er|or|ous|ist|est|en)/, 'l'],
  [/(?<=[aio])l(?=$|s$|ment|ful)/, 'll'],
  [/[ao]e(?=..)/, 'e'],
  [/ence/, 'ense'],
  [/mme(?=s?$)/, 'm'],
  [/oul(?=[dt])/, 'ol'],
  [/plough/, 'plow'],
  [/grey/, 'gray'],
  [/^scep/, 'skep'],
];
