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

/** A cut from Flite's rendering of `phone` before "uh". Times are in seconds. */
export interface CarrierLayer {
  kind: 'carrier';
  phone: string;
  /** Factor by which Flite lengthens the carrier. */
  stretch: number;
  /** Offsets from the boundary between `phone` and the vowel. */
  range: [start: number, end: number];
}

export interface ClipDefinition {
  /** Mixed together; `gain` is in decibels relative to a vowel. */
  layers: { source: FormantLayer | CarrierLayer; gain: number }[];
  fadeIn: number;
  fadeOut: number;
}

const CONTINUANT_DURATION = 0.45;
/** At equal energy, broadband noise is heard as louder than a vowel. */
const NOISE_GAIN = -5;

function defineSonorant(duration: number, ...points: FormantPoint[]): ClipDefinition {
  const source: FormantLayer = { kind: 'formants', duration, points, spectralTilt: 0 };
  return { layers: [{ source, gain: 0 }], fadeIn: 0.03, fadeOut: 0.09 };
}

/** `offset` is the time from the end of the phone's steady part to the vowel. */
function cutSteadyPart(phone: string, offset: number): CarrierLayer {
  return { kind: 'carrier', phone, stretch: 20, range: [-offset - CONTINUANT_DURATION, -offset] };
}

function defineContinuant(source: CarrierLayer, gain: number): ClipDefinition {
  return { layers: [{ source, gain }], fadeIn: 0.08, fadeOut: 0.1 };
}

/** Flite devoices a long voiced fricative, so voicing is added to its voiceless counterpart. */
function defineVoicedFricative(noise: CarrierLayer, gain: number, f2: number): ClipDefinition {
  const clip = defineContinuant(noise, gain);
  const source: FormantLayer = {
    kind: 'formants',
    duration: CONTINUANT_DURATION,
    points: [[0, 260, f2, 2500]],
    spectralTilt: 6,
  };
  return { ...clip, layers: [...clip.layers, { source, gain: -2 }] };
}

/** A voiced stop is inaudible without the first pitch periods of its release. */
function defineStop(phone: string, range: CarrierLayer['range'], gain: number): ClipDefinition {
  const source: CarrierLayer = { kind: 'carrier', phone, stretch: 1.3, range };
  return { layers: [{ source, gain }], fadeIn: 0.005, fadeOut: 0.04 };
}

const F_NOISE = cutSteadyPart('f', 0.7);
const TH_NOISE = cutSteadyPart('th', 0.7);
const S_NOISE = cutSteadyPart('s', 1);
const SH_NOISE = cutSteadyPart('sh', 1);

/**
 * Keyed by `Sound.phoneme`. Vowels are synthesized because Flite's short a, e and i nearly
 * coincide; their midpoints follow Peterson and Barney's (1952) means for men.
 */
export const CLIP_DEFINITIONS: Record<string, ClipDefinition> = {
  AE: defineSonorant(0.36, [0.1, 680, 1760, 2450], [0.9, 730, 1620, 2420]),
  EH: defineSonorant(0.26, [0.1, 535, 1860, 2520], [0.9, 570, 1750, 2490]),
  IH: defineSonorant(0.25, [0.1, 395, 2020, 2620], [0.9, 440, 1880, 2550]),
  AA: defineSonorant(0.36, [0.1, 725, 1080, 2460], [0.9, 715, 1110, 2460]),
  AH: defineSonorant(0.25, [0.1, 620, 1200, 2460], [0.9, 600, 1280, 2460]),
  UH: defineSonorant(0.25, [0.1, 440, 1030, 2290], [0.9, 470, 1160, 2290]),
  IY: defineSonorant(0.42, [0.1, 285, 2260, 2950], [0.9, 265, 2330, 3000]),
  UW: defineSonorant(0.42, [0.1, 330, 960, 2250], [0.9, 295, 850, 2250]),
  AO: defineSonorant(0.42, [0.1, 590, 870, 2480], [0.9, 615, 930, 2480]),
  ER: defineSonorant(0.42, [0.1, 490, 1340, 1720], [0.9, 455, 1350, 1640]),
  EY: defineSonorant(0.44, [0.15, 480, 1950, 2560], [0.8, 330, 2250, 2800]),
  AY: defineSonorant(0.48, [0.25, 730, 1200, 2480], [0.85, 400, 2020, 2600]),
  OW: defineSonorant(0.44, [0.15, 540, 1020, 2400], [0.8, 390, 780, 2350]),
  AW: defineSonorant(0.48, [0.1, 730, 1500, 2450], [0.4, 730, 1280, 2450], [0.85, 450, 870, 2350]),
  OY: defineSonorant(0.48, [0.1, 490, 780, 2450], [0.35, 530, 900, 2450], [0.85, 370, 2000, 2550]),
  'Y UW': defineSonorant(
    0.48,
    [0.15, 260, 2220, 2950],
    [0.4, 310, 1500, 2200],
    [0.8, 300, 900, 2230],
  ),

  W: defineSonorant(0.27, [0.5, 290, 610, 2200], [0.95, 520, 1050, 2350]),
  Y: defineSonorant(0.27, [0.45, 255, 2200, 3020], [0.95, 480, 1650, 2450]),
  L: defineSonorant(CONTINUANT_DURATION, [0, 350, 1000, 2850]),
  R: defineSonorant(CONTINUANT_DURATION, [0, 330, 1020, 1380]),

  M: defineContinuant(cutSteadyPart('m', 0.3), 0),
  N: defineContinuant(cutSteadyPart('n', 0.3), 0),
  NG: defineContinuant(cutSteadyPart('ng', 0.3), 0),

  F: defineContinuant(F_NOISE, NOISE_GAIN),
  TH: defineContinuant(TH_NOISE, NOISE_GAIN),
  S: defineContinuant(S_NOISE, NOISE_GAIN),
  SH: defineContinuant(SH_NOISE, NOISE_GAIN),
  HH: defineContinuant(cutSteadyPart('hh', 0.5), NOISE_GAIN),

  V: defineVoicedFricative(F_NOISE, -16, 1100),
  DH: defineVoicedFricative(TH_NOISE, -18, 1450),
  Z: defineVoicedFricative(S_NOISE, -8, 1500),
  ZH: defineVoicedFricative(SH_NOISE, -8, 1850),

  P: defineStop('p', [-0.1, 0], NOISE_GAIN),
  T: defineStop('t', [-0.1, 0], NOISE_GAIN),
  K: defineStop('k', [-0.1, 0], NOISE_GAIN),
  CH: defineStop('ch', [-0.2, 0], NOISE_GAIN),
  B: defineStop('b', [-0.07, 0.07], 0),
  D: defineStop('d', [-0.07, 0.07], 0),
  G: defineStop('g', [-0.07, 0.07], 0),
  JH: defineStop('jh', [-0.2, 0.06], 0),
};
