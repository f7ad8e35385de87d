/**
 * A key is a grapheme, with regular-expression lookarounds where it is limited to a context. Its
 * value lists the phoneme sequences that it spells; '' is silent. A vowel written without a stress
 * digit matches any stress.
 */
export type CorrespondenceTable = Record<string, string[]>;

/** The end of a stem: the end of the word, or an ending that leaves the stem's sounds unchanged. */
const STEM_END = "(?=$|'|s$|ed|ing|ers?$|ness|less|ly|ment|y$)";

/** What phonics programs teach. Any other pair is marked irregular, unless its vowel is weak. */
// prettier-ignore
export const TAUGHT_CORRESPONDENCES: CorrespondenceTable = {
  // Single consonants.
  b: ['B'], c: ['K', 'S'], d: ['D'], f: ['F'], g: ['G', 'JH'], h: ['HH'], j: ['JH'], k: ['K'],
  l: ['L'], m: ['M'], n: ['N'], p: ['P'], q: ['K'], r: ['R'], s: ['S', 'Z'], t: ['T'], v: ['V'],
  w: ['W'], x: ['K S', 'G Z'], z: ['Z'], "'": [''], 'n(?=[kgcqx])': ['NG'],
  '(?<=[gs])u(?=[aeio])': ['W'], '(?<=[lnv])i(?=[aou]|e[nr])': ['Y'], '(?<=t)z': ['S'],
  't(?=u)': ['CH'], 'd(?=u)': ['JH'], 's(?=u)': ['ZH'],

  // Doubled consonants.
  bb: ['B'], cc: ['K'], dd: ['D'], ff: ['F'], gg: ['G', 'JH'], kk: ['K'], ll: ['L'], mm: ['M'],
  nn: ['N'], pp: ['P'], rr: ['R'], ss: ['S'], tt: ['T'], vv: ['V'], zz: ['Z'], 'ss(?=u)': ['SH'],

  // Consonant digraphs and trigraphs.
  ch: ['CH', 'K', 'SH'], ck: ['K'], dge: ['JH'], dg: ['JH'], dj: ['JH'], ng: ['NG'], ph: ['F'],
  qu: ['K W'], sh: ['SH'], tch: ['CH'], th: ['TH', 'DH'], wh: ['W'], gh: ['G', 'F'], kn: ['N'],
  wr: ['R'], rh: ['R'], 'sc(?=[eiy])': ['S'], 'xc(?=[eiy])': ['K S'], cqu: ['K W'],
  'gu(?=[aeiy])': ['G'], '(?<=^)gn': ['N'], '(?<=^)ps': ['S'], [`gn${STEM_END}`]: ['N'],
  [`mn${STEM_END}`]: ['M'], mb: ['M'], 'gue(?!d)': ['G'], 'que(?!d)': ['K'],

  // Single vowels.
  a: ['AE', 'EY', 'AA'], e: ['EH', 'IY'], i: ['IH', 'AY', 'IY'], o: ['AA', 'OW', 'AO'],
  u: ['AH', 'UW', 'Y UW', 'UH', 'Y UH', 'Y AH0'], y: ['Y', 'IY', 'AY', 'IH'], 'a(?=l)': ['AO'],
  '(?<=w|qu)a': ['AO'],

  // Vowel teams.
  ai: ['EY'], ay: ['EY'], au: ['AO'], aw: ['AO'], augh: ['AO'], ea: ['IY', 'EH', 'EY'], ee: ['IY'],
  ei: ['IY', 'EY'], eigh: ['EY'], eu: ['UW', 'Y UW'], ew: ['UW', 'Y UW'], ey: ['IY', 'EY'],
  ie: ['IY', 'AY'], igh: ['AY'], oa: ['OW'], oe: ['OW'], oi: ['OY'], oy: ['OY'], oo: ['UW', 'UH'],
  ou: ['AW', 'UW', 'OW', 'AH'], ow: ['AW', 'OW'], ough: ['AO', 'OW'], ue: ['UW', 'Y UW'],
  ui: ['UW'], ye: ['AY'], 'ah(?![aeiou])': ['AA'], 'oh(?![aeiou])': ['OW'],

  // R-controlled vowels.
  'ar(?!r)': ['AA R', 'EH R', 'ER0'], '(?<=w|wh|qu)ar(?!r)': ['AO R'], 'er(?!r)': ['ER'],
  'er(?=[aeiouy])': ['EH R', 'IH R'], 'ir(?!r)': ['ER'], yr: ['ER'], 'or(?!r)': ['AO R', 'ER'],
  'ur(?!r)': ['ER', 'UH R', 'Y UH R', 'Y ER'], err: ['ER'], irr: ['ER'], urr: ['ER'],
  '(?<=w)orr': ['ER'], arr: ['AA R', 'EH R'], '(?<=w|qu)arr': ['AO R'], orr: ['AO R'],
  air: ['EH R'], 'are(?!i)': ['EH R'], ear: ['IH R', 'EH R', 'ER'], eer: ['IH R'], ere: ['IH R'],
  ier: ['IH R'], oar: ['AO R'], oor: ['AO R', 'UH R'], 'ore(?!i)': ['AO R'],
  our: ['AO R', 'AW R', 'UH R', 'ER'], 'ure(?!au)': ['Y UH R', 'UH R', 'Y ER'], '(?<!m)ure': ['ER'],
  eur: ['UH R', 'Y UH R'], '(?<=[bcghtv])re': ['ER0'],

  // Endings.
  '(?<=[^aeiou])le': ['AH0 L'], '(?<=..)ed(?=$|ly|ness)': ['D', 'T'],
  '(?<=.[^r])ed(?=$|ly|ness)': ['IH0 D'], tion: ['SH AH0 N', 'CH AH0 N'],
  sion: ['ZH AH0 N', 'SH AH0 N'], ssion: ['SH AH0 N'], cian: ['SH AH0 N'], ture: ['CH ER'],
  'ti(?=[aeo])': ['SH'], 'ci(?=[aeo])': ['SH'], 'si(?=[aeo])': ['ZH', 'SH'], 'ssi(?=[aeo])': ['SH'],
  'sci(?=[eo])': ['SH'], 'gi(?=[aou])': ['JH'], 'ge(?=[ao])': ['JH'],

  // Consonants that carry a syllable.
  "n(?='t)": ['AH0 N'], '(?<=s|th)m': ['AH0 M'], "(?<=')ll": ['AH0 L'], "(?<=')ve": ['V', 'AH0 V'],
  "(?<=')re": ['R', 'ER0'], "(?<=')d": ['IH0 D'],
};

/** Spellings that occur in some words and are not taught as a pattern. */
// prettier-ignore
export const IRREGULAR_CORRESPONDENCES: CorrespondenceTable = {
  c: ['CH', 'SH'], cc: ['CH'], cch: ['K'], cht: ['T'], pph: ['F'], 'ce(?=[ao])': ['SH'],
  'se(?=ou)': ['SH'], ch: ['HH', 'JH'], cqu: ['K'], cz: ['CH', 'Z'], 'd(?=[ie])': ['JH'],
  'di(?=[ae])': ['JH'], '(?<=e)d': ['T'], '(?<=o)f': ['V'], g: ['ZH'], gn: ['N', 'N Y'],
  j: ['HH', 'Y', 'ZH'], kh: ['K'], ll: ['Y'], 'n(?=[aeo])': ['N Y'], ngue: ['NG'], ph: ['V'],
  '(?<=^)pn': ['N'], '(?<=^)pt': ['T'], qu: ['K'], rrh: ['R'], s: ['SH', 'ZH'], ssh: ['SH'],
  sc: ['SH'], sch: ['SH'], ss: ['Z', 'SH'], 't(?=[ie])': ['SH', 'CH'], th: ['T', 'CH'], gh: ['P'],
  dh: ['D'], 'ci(?=[ao])': ['CH'], '(?<=t)l(?=s?$)': ['AH0 L'], '(?<=^[bg])rr': ['ER'], rrr: ['ER'],
  mmm: ['M'], zzz: ['Z'], shh: ['SH'], shhh: ['SH'], tth: ['TH'], 'ti(?=[ao])': ['CH', 'ZH'],
  'te(?=o)': ['CH'], w: ['V'], wh: ['HH'], x: ['Z', 'K SH', 'G ZH'], z: ['S', 'ZH', 'T S'],
  zz: ['T S'], '(?<=[chtv])r(?=ing)': ['ER0'], '(?<=^)m(?=c)': ['M AH0'], 'n(?=dk)': ['NG'],
  '(?<=eigh)th': ['T TH'],

  aa: ['AA'], ahhh: ['AA'], eee: ['IY'], oooh: ['UW'], aoh: ['OW'], aow: ['AW'],
  ae: ['IY', 'EY', 'EH', 'AY'], aer: ['EH R'], ai: ['EH', 'AY', 'AE'], aigh: ['EY'],
  ao: ['AW', 'EY'], au: ['AE', 'OW', 'AW', 'EY'], awe: ['AO'], aww: ['AO'], ay: ['EH', 'AY', 'IY'],
  aye: ['AY', 'EY'], ea: ['IH'], eau: ['OW', 'Y UW'], ee: ['IH', 'EY'], eh: ['EH', 'EY'],
  ei: ['AY', 'EH', 'IH'], eigh: ['AY', 'IY'], eo: ['IY', 'EH'], 'et(?=$|s$|ed$|ing$)': ['EY'],
  eu: ['OY'], ew: ['OW'], ewe: ['Y UW'], ey: ['AY', 'EH'], eah: ['AE'], eye: ['AY'],
  ie: ['EH', 'IH'], ieu: ['UW', 'Y UW'], iew: ['Y UW'], oa: ['AO'], oe: ['UW', 'AH', 'IY'],
  oeu: ['UW'], oi: ['W AA'], oo: ['AH', 'OW'], ooh: ['UW'], ou: ['UH', 'AO'], ough: ['UW', 'AW'],
  'oul(?=d)': ['UH'], ow: ['AA'], owe: ['OW'], oy: ['AY'], uh: ['AH'], ui: ['IH'], uy: ['AY'],
  uu: ['Y UW'], uoy: ['OY'], 'o(?=n[ec])': ['W AH'], 'o(?=i)': ['W'], 'u(?=[aeio])': ['W'],
  'i(?=[aeou])': ['Y'], 'e(?=[ao])': ['Y'],

  'are(?=$|n)': ['AA R'], aar: ['EH R', 'AA R'], aor: ['AO R'], ayer: ['EH R'], ear: ['AA R'],
  eir: ['EH R', 'IH R'], er: ['AA R'], ere: ['EH R', 'ER'], eur: ['ER'], oar: ['ER0'], olo: ['ER'],
  '(?<=i)ro(?=n)': ['ER0'],
};

/**
 * Letters that are silent in a known pattern. Any other silent letter makes an alignment doubtful.
 */
// prettier-ignore
export const SILENT_LETTERS = [
  '(?<=[^aeiou]|[gq]u)e', '(?<=[ao])l(?=[kmfv])', '(?<=[sf])t(?=en|l|m|n)', 'b(?=t)',
  '(?<=^|[abdegioprux])h', '(?<=i)s(?=l)', '(?<=[st])w(?=o|er)', 'g(?=[mn])', '(?<=[iu])gh',
  'p(?=[bst])', '(?<=n)d(?=[kns])', '(?<=s)c(?=l)',
];

/**
 * CMUdict transcribes some spellings in more than one way. Each key here maps such a variant to the
 * sound that is taught, so that one spelling pattern always has one sound.
 */
// prettier-ignore
export const TRANSCRIPTION_VARIANTS: Record<string, Record<string, string>> = {
  // Cot and caught: o is AO only where General American has it (off, moss, moth, long, dog).
  au: { AA: 'AO' }, aw: { AA: 'AO' }, awe: { AA: 'AO' }, augh: { AA: 'AO' }, ough: { AA: 'AO' },
  'a(?=ll(s|ed|en|ing)?$|lt|lk)': { AA: 'AO' },
  '(?<=w|qu)a(?=[nsd]|tc|ll[ao]|llet)': { AO: 'AA' },
  'o(?![rfs]|th|n[ge]|(?<=do)g)': { AO: 'AA' },
  'o(?=ff|ft|(ng|ss|st|th)(e?s|ed|ing)?$)': { AA: 'AO' },

  // Vowels before R.
  ear: { 'IY R': 'IH R' }, eer: { 'IY R': 'IH R' }, ere: { 'IY R': 'IH R' },
  ier: { 'IY R': 'IH R' }, oor: { 'UW R': 'UH R' }, ure: { 'UW R': 'UH R', 'Y UW R': 'Y UH R' },
  our: { 'AW ER0': 'AW R', 'UW R': 'UH R' }, ore: { 'OW R': 'AO R' },
  '(?<=[iy])r(?=e|ing|y|abl|s?$)': { ER0: 'R' }, er: { 'AH0 R': 'ER' },
  'ar(?=[aeiouy])': { 'AE R': 'EH R' }, '(?<=over|under|nter)r': { '': 'R' }, err: { 'ER R': 'ER' },
  'arr(?=[aeiouy])': { ER0: 'ER', 'AE R': 'EH R' }, 'orr(?=[aeiouy])': { ER0: 'ER' },

  // Weak vowels that are given a secondary stress.
  '(?<!wh)a': { AH2: 'AH0' }, e: { AH2: 'AH0', IH2: 'IH0' }, i: { AH2: 'IH0' },
  '(?<![dp]s)o(?=ns?$)': { AH2: 'AH0' }, 'u(?=le)': { UH: 'UW' }, 'a(?=s?$)': { AA0: 'AH0' },
  '(?<=d|th)u(?!le)': { UH0: 'AH0' },

  // Sounds that come and go with the speed of speech.
  wh: { 'HH W': 'W' }, 'ng(?=th|st)': { 'NG K': 'NG' }, 'n(?=[cs]e|s$|th)': { 'N T': 'N' },
  'u(?=[aeio])': {
    'AH0 W': 'UW', 'UW W': 'UW', 'Y AH0 W': 'Y UW', 'Y UW W': 'Y UW', 'Y AH0': 'Y UW',
  },
  '(?<=e)y(?=o)': { '': 'Y' }, 'ie(?=[sd]$)': { IH0: 'IY' },
  '(?<=[bcdfgkpstz])l(?=ing|er|est|y)': { 'AH0 L': 'L' },
  '(?<=.[^r])ed(?=$|ly|ness)': { 'AH0 D': 'IH D' }, "n(?='t)": { 'IH0 N': 'AH N' },
  "(?<=')d": { 'AH0 D': 'IH D' }, tion: { 'SH IH0 N': 'SH AH N', 'SH N': 'SH AH N' },
  '(?<=n)sion': { 'CH AH0 N': 'SH AH N' }, '(?<=n)tion': { 'CH AH0 N': 'SH AH N' },
  '(?<=n)ti(?=[aeo])': { CH: 'SH' }, '(?<=n)ci(?=[ae])': { CH: 'SH' }, 'i(?=ng)': { IY: 'IH' },
  '(?<=d)ay(?=s?$)': { IY0: 'EY' },
};
