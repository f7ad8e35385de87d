/** `position` is a fraction of the duration; the formants are in hertz. */
type FormantPoint = [position: number, f1: number, f2: number, f3: number];

/** Voicing from Praat's Klatt synthesizer. Times are in seconds. */
export interface FormantLayer {
  kind: 'formants';
  duration: number;
  points: FormantPoint[];
  /** Extra attenuation at 3 kHz, in decibels. */
  spectralTilt: number;
}

/** A cut from Flite's rendering of a carrier syllable. Times are in seconds. */
export interface CarrierLayer {
  kind: 'carrier';
  /** `rms` has the steadier noise; `kal16` has the more distinct nasals. */
  voice: 'rms' | 'kal16';
  phones: string;
  /** Factor by which Flite lengthens the carrier. */
  stretch: number;
  /** Offsets from the boundary between the first two phones. */
  range: TimeRange;
  /** Frequencies below this, in hertz, are removed. */
  lowCutoff?: number;
}

type TimeRange = [start: number, end: number];

export interface ClipDefinition {
  /** Mixed together; `gain` is in decibels relative to a vowel. */
  layers: { source: FormantLayer | CarrierLayer; gain: number }[];
  fadeIn: number;
  fadeOut: number;
}

const CONTINUANT_DURATION = 0.4;
const VOICED_CONSONANT_GAIN = -3;
/** At equal energy, broadband noise is heard as louder than a vowel. */
const NOISE_GAIN = -5;
/** F and TH are told from S mainly by being weaker. */
const WEAK_NOISE_GAIN = -7;
/** Removes the voicing that the carrier's vowel spreads into a voiceless consonant. */
const VOICING_CUTOFF = 350;

function defineSonorant(duration: number, ...points: FormantPoint[]): ClipDefinition {
  const source: FormantLayer = { kind: 'formants', duration, points, spectralTilt: 12 };
  return { layers: [{ source, gain: 0 }], fadeIn: 0.025, fadeOut: 0.07 };
}

function defineContinuant(source: CarrierLayer, gain: number): ClipDefinition {
  return { layers: [{ source, gain }], fadeIn: 0.06, fadeOut: 0.1 };
}

function defineNasal(phones: string, stretch: number, range: TimeRange): ClipDefinition {
  return defineContinuant({ kind: 'carrier', voice: 'kal16', phones, stretch, range }, 0);
}

/** `offset` is the time from the end of the steady noise to the vowel. */
function cutNoise(phone: string, offset: number): CarrierLayer {
  const range: TimeRange = [-offset - CONTINUANT_DURATION, -offset];
  return {
    kind: 'carrier',
    voice: 'rms',
    phones: `${phone} ah1 d`,
    stretch: 20,
    range,
    lowCutoff: VOICING_CUTOFF,
  };
}

/** Flite devoices a long voiced fricative, so voicing is added to its voiceless counterpart. */
function defineVoicedFricative(noise: CarrierLayer, gain: number, f2: number): ClipDefinition {
  const clip = defineContinuant(noise, gain);
  const source: FormantLayer = {
    kind: 'formants',
    duration: CONTINUANT_DURATION,
    points: [[0, 210, f2, 2500]],
    spectralTilt: 20,
  };
  return { ...clip, layers: [...clip.layers, { source, gain: VOICED_CONSONANT_GAIN }] };
}

/** A voiced stop's `range` reaches into the vowel, without whose first periods it is inaudible. */
function defineStop(phones: string, range: TimeRange): ClipDefinition {
  const source: CarrierLayer = { kind: 'carrier', voice: 'rms', phones, stretch: 1.3, range };
  const isVoiced = range[1] > 0;
  const layer = isVoiced
    ? { source, gain: VOICED_CONSONANT_GAIN }
    : { source: { ...source, lowCutoff: VOICING_CUTOFF }, gain: NOISE_GAIN };
  return { layers: [layer], fadeIn: 0.005, fadeOut: 0.04 };
}

function defineSyllable(
  phones: string,
  range: TimeRange,
  { gain = 0, stretch = 1.3, voice = 'rms' }: Partial<CarrierLayer & { gain: number }> = {},
): ClipDefinition {
  const source: CarrierLayer = { kind: 'carrier', voice, phones, stretch, range };
  return { layers: [{ source, gain }], fadeIn: 0.02, fadeOut: 0.05 };
}

const F_NOISE = cutNoise('f', 1.4);
const TH_NOISE = cutNoise('th', 0.7);
// The voice's S peaks at 3.5 kHz, too near its SH.
const S_NOISE = { ...cutNoise('s', 1), lowCutoff: 4000 };
const SH_NOISE = cutNoise('sh', 1);

/**
 * Keyed by phonemes. Most vowels are synthesized because Flite's short a, e and i nearly
 * coincide; their midpoints follow Peterson and Barney's (1952) means for men.
 */
export const CLIP_DEFINITIONS: Record<string, ClipDefinition> = {
  AE: defineSonorant(0.32, [0.1, 680, 1740, 2450], [0.9, 720, 1600, 2420]),
  EH: defineSonorant(0.21, [0.1, 520, 1840, 2520], [0.9, 560, 1700, 2490]),
  IH: defineSonorant(0.19, [0, 350, 2010, 2520], [0.45, 400, 1930, 2480], [1, 400, 1680, 2450]),
  AA: defineSonorant(0.32, [0.1, 725, 1110, 2460], [0.9, 715, 1150, 2460]),
  AH: defineSonorant(0.19, [0, 590, 1230, 2500], [0.5, 615, 1265, 2500], [1, 560, 1350, 2500]),
  UH: defineSyllable('hh uh1 d', [0.03, 0.22], { stretch: 2.8 }),
  IY: defineSonorant(0.36, [0.1, 265, 2260, 2900], [0.9, 255, 2300, 2950]),
  UW: defineSonorant(0.38, [0.1, 320, 1080, 2250], [0.9, 290, 900, 2250]),
  AO: defineSonorant(0.38, [0.1, 590, 870, 2480], [0.9, 615, 930, 2480]),
  ER: defineSonorant(0.38, [0.1, 490, 1340, 1720], [0.9, 455, 1350, 1640]),
  EY: defineSonorant(0.4, [0.15, 480, 1900, 2560], [0.8, 330, 2250, 2800]),
  AY: defineSonorant(0.42, [0.2, 730, 1180, 2480], [0.9, 450, 1950, 2520]),
  OW: defineSonorant(0.4, [0.1, 540, 1150, 2400], [0.8, 390, 830, 2350]),
  AW: defineSonorant(0.44, [0.25, 720, 1480, 2450], [0.9, 490, 900, 2350]),
  OY: defineSonorant(0.44, [0.3, 510, 820, 2450], [0.85, 390, 1950, 2550]),
  'Y UW': defineSonorant(
    0.44,
    [0.2, 255, 2200, 2800],
    [0.5, 300, 1500, 2200],
    [0.9, 295, 950, 2230],
  ),

  W: defineSonorant(0.22, [0.5, 290, 610, 2200], [1, 500, 1100, 2350]),
  Y: defineSonorant(0.22, [0.5, 245, 2200, 3020], [1, 400, 1800, 2450]),
  R: defineSonorant(CONTINUANT_DURATION, [0, 320, 1000, 1380]),
  L: defineSonorant(CONTINUANT_DURATION, [0, 330, 1080, 2880]),

  M: defineNasal('ih1 m ih1', 12, [0.02, 0.34]),
  N: defineNasal('ih1 n ih1', 12, [0.02, 0.34]),
  NG: defineNasal('eh1 ng', 9, [0, 0.28]),

  F: defineContinuant(F_NOISE, WEAK_NOISE_GAIN),
  TH: defineContinuant(TH_NOISE, WEAK_NOISE_GAIN),
  S: defineContinuant(S_NOISE, NOISE_GAIN),
  SH: defineContinuant(SH_NOISE, NOISE_GAIN),
  HH: defineContinuant(
    { ...cutNoise('hh', 0), stretch: 3, range: [-0.24, -0.04] },
    WEAK_NOISE_GAIN,
  ),

  V: defineVoicedFricative(F_NOISE, -14, 1100),
  DH: defineVoicedFricative(TH_NOISE, -17, 1450),
  Z: defineVoicedFricative(S_NOISE, -8, 1500),
  ZH: defineVoicedFricative(SH_NOISE, NOISE_GAIN, 1850),

  P: defineStop('p ah1 d', [-0.05, 0]),
  T: defineStop('t ah1 d', [-0.075, 0]),
  K: defineStop('k ae1 d', [-0.06, 0]),
  CH: defineStop('ch ah1 d', [-0.17, 0]),
  B: defineStop('b ah1 d', [-0.07, 0.05]),
  D: defineStop('d ax d', [-0.07, 0.04]),
  G: defineStop('g uh1 d', [-0.07, 0.05]),
  JH: defineStop('jh ah1 d', [-0.2, 0.04]),

  'IH D': defineSyllable('hh ih1 d', [0, 0.3], { gain: -2 }),
  'IH JH': defineSyllable('hh ih1 jh', [0, 0.36], { gain: -2 }),
  'ZH AH N': defineSyllable('ih1 zh ax n', [0, 0.42]),
  'ZH ER': defineSyllable('eh1 zh er1', [0, 0.5]),
  'DH ER': defineSyllable('ah1 dh er1', [0, 0.45]),
  'B Y UW': defineSyllable('pau b y uw1', [0, 0.42]),
  'UH K': defineSyllable('hh uh1 k', [0, 0.45], { gain: -3, stretch: 2.6 }),
  'UH D': defineSyllable('hh uh1 d', [0, 0.34], { gain: -2 }),
  'UH T': defineSyllable('hh uh1 t', [0, 0.38], { gain: -3, stretch: 2.8 }),
  'AE S': defineSyllable('hh ae1 s', [0, 0.45], { gain: -3, stretch: 1.6, voice: 'kal16' }),
  'K S': defineSyllable('ah1 k s', [0, 0.3], { gain: WEAK_NOISE_GAIN }),
};
