import { execFileSync } from 'node:child_process';

/** Returns the ARPAbet phonemes, with stress digits, that an engine says for each of `texts`. */
export type Transcribe = (texts: readonly string[]) => string[];

/** eSpeak's mnemonics by ARPAbet equivalent. Any other mnemonic is its own upper case. */
const ESPEAK_MNEMONICS = {
  AA: '0 A:',
  AE: 'a aa',
  AH: 'V @ @2 @5 @- a#',
  AO: 'O O: O2',
  AW: 'aU',
  AY: 'aI',
  EH: 'E',
  ER: '3 3:',
  EY: 'eI',
  IH: 'I I2 I#',
  IY: 'i i:',
  OW: 'oU o',
  OY: 'OI',
  UH: 'U',
  UW: 'u:',
  'AA R': 'A@',
  'AO R': 'O@ o@',
  'EH R': 'e@',
  'IH R': 'i@3',
  'UH R': 'U@',
  'AY ER': 'aI3',
  'AY AH': 'aI@',
  'IY AH': 'i@',
  'AH L': '@L',
  'AH N': 'n-',
  CH: 'tS',
  DH: 'D',
  HH: 'h',
  JH: 'dZ',
  NG: 'N',
  R: 'r-',
  SH: 'S',
  T: 't# t2 ?',
  TH: 'T',
  Y: 'j',
  ZH: 'Z',
};

const PHONEMES_BY_MNEMONIC = new Map(
  Object.entries(ESPEAK_MNEMONICS).flatMap(([phonemes, mnemonics]) =>
    mnemonics.split(' ').map((mnemonic) => [mnemonic, phonemes]),
  ),
);

/** Indexed by ARPAbet stress digit. */
const ESPEAK_STRESS_MARKS = ['', "'", ','];

/** Keeps Flite's argument under the 128 KB that Linux allows. */
const MAX_BATCH_SIZE = 4000;

/** Halves a batch that is too large, or whose output is misaligned by a text read as silence. */
function transcribeInBatches(texts: readonly string[], transcribeBatch: Transcribe): string[] {
  if (texts.length <= MAX_BATCH_SIZE) {
    const transcriptions = transcribeBatch(texts);
    if (transcriptions.length === texts.length) return transcriptions;
    if (texts.length <= 1) return texts.map(() => '');
  }
  const middleIndex = Math.floor(texts.length / 2);
  return [texts.slice(0, middleIndex), texts.slice(middleIndex)].flatMap((half) =>
    transcribeInBatches(half, transcribeBatch),
  );
}

function convertEspeakLine(line: string): string {
  const symbols = line.replace(/;|_[:!|]*/g, '').matchAll(/([',]?)([^\s',]+)/g);
  return Array.from(symbols, ([, stressMark, mnemonic]) => {
    const phonemes = PHONEMES_BY_MNEMONIC.get(mnemonic) ?? mnemonic.toUpperCase();
    return phonemes
      .replace(/ [AEIOU]\w/, '$&0')
      .replace(/^[AEIOU]\w/, `$&${ESPEAK_STRESS_MARKS.indexOf(stressMark)}`);
  }).join(' ');
}

function runEspeak(texts: readonly string[]): string[] {
  const output = execFileSync('espeak-ng', ['-q', '-v', 'en-us', '-x', '--sep= '], {
    input: `${texts.join('\n')}\n`,
    encoding: 'utf8',
  });
  return output.split('\n').slice(0, -1).map(convertEspeakLine);
}

/** `t2p` is Flite's front end without its synthesizer; it prints "pau" around each clause. */
function runFlite(texts: readonly string[]): string[] {
  const output = execFileSync('t2p', [texts.join(', ')], { encoding: 'utf8' });
  return output
    .split('pau')
    .slice(1, -1)
    .map((clause) => clause.trim().replaceAll('ax', 'ah').toUpperCase())
    .map((phonemes) => phonemes.replace(/\b[AEIOU][A-Z]\b/g, '$&0'));
}

export const transcribeWithEspeak: Transcribe = (texts) => transcribeInBatches(texts, runEspeak);
export const transcribeWithFlite: Transcribe = (texts) => transcribeInBatches(texts, runFlite);
