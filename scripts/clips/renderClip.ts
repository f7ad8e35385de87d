import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { CarrierLayer, ClipDefinition, FormantLayer } from './clipDefinitions';
import { runPraat } from './runPraat';

const SAMPLE_RATE = 16_000;
/** In Praat's decibels, where full scale is 94: -18 dBFS. */
const VOWEL_INTENSITY = 76;
/** Seconds of silence at each end; audio hardware can drop the first samples after a pause. */
const PADDING = 0.05;
const RUMBLE_CUTOFF = 70;
const START_PITCH = 132;
const END_PITCH = 104;
const UPPER_FORMANTS = [3500, 4500, 5500, 6500, 7500];
const FORMANT_BANDWIDTHS = [80, 100, 150, 250, 300, 500, 700, 900];

function createFormantCommands({ duration, points, spectralTilt }: FormantLayer): string[] {
  return [
    `Create KlattGrid: "voice", 0, ${duration}, ${FORMANT_BANDWIDTHS.length}, 0, 0, 0, 0, 0, 0`,
    `Add pitch point: ${duration * 0.2}, ${START_PITCH}`,
    `Add pitch point: ${duration}, ${END_PITCH}`,
    'Add voicing amplitude point: 0, 90',
    'Add flutter point: 0, 0.25',
    // Klatt and Klatt's (1990) glottal pulse, whose low harmonics are closer to a man's.
    'Add power1 point: 0, 2',
    'Add power2 point: 0, 3',
    `Add spectral tilt point: 0, ${spectralTilt}`,
    ...FORMANT_BANDWIDTHS.map(
      (bandwidth, index) => `Add oral formant bandwidth point: ${index + 1}, 0, ${bandwidth}`,
    ),
    ...points.flatMap(([position, ...formants]) =>
      [...formants, ...UPPER_FORMANTS].map(
        (frequency, index) =>
          `Add oral formant frequency point: ${index + 1}, ${position * duration}, ${frequency}`,
      ),
    ),
    `To Sound (special): 0, 0, ${SAMPLE_RATE}, "yes", "yes", "yes", "yes", "yes", "yes",` +
      ` "Powers in tiers", "yes", "yes", "yes", "Cascade", 1, ${FORMANT_BANDWIDTHS.length},` +
      ' 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, "yes"',
  ];
}

function createCarrierCommands(layer: CarrierLayer, workDirectory: string): string[] {
  const carrierPath = join(workDirectory, 'carrier.wav');
  const endTimes = execFileSync(
    'flite',
    [
      ...['-voice', layer.voice, '--setf', `duration_stretch=${layer.stretch}`, '-psdur'],
      ...['--setf', `int_f0_target_mean=${(START_PITCH + END_PITCH) / 2}`],
      ...['-p', `pau ${layer.phones} pau`, '-o', carrierPath],
    ],
    { encoding: 'utf8' },
  );
  // The output is "pau:0.204 p:0.319 ah:0.503 ...".
  const boundaryTime = Number(endTimes.split(' ')[1].split(':')[1]);
  const [start, end] = layer.range.map((offset) => boundaryTime + offset);
  return [
    `Read from file: "${carrierPath}"`,
    `Filter (stop Hann band): 0, ${layer.lowCutoff ?? RUMBLE_CUTOFF}, 50`,
    `Extract part: ${start}, ${end}, "rectangular", 1, "no"`,
  ];
}

/** Writes the clip as 16-bit mono WAV, which iOS, Android and browsers all play. */
export function renderClip({ layers, fadeIn, fadeOut }: ClipDefinition, outputPath: string): void {
  runPraat((workDirectory) => [
    'random_initializeWithSeedUnsafelyButPredictably: 1',
    ...layers.flatMap(({ source, gain }, index) => [
      ...(source.kind === 'formants'
        ? createFormantCommands(source)
        : createCarrierCommands(source, workDirectory)),
      'duration = Get total duration',
      `Fade in: 0, 0, ${fadeIn}, "no"`,
      `Fade out: 0, duration, ${-fadeOut}, "no"`,
      `Scale intensity: ${VOWEL_INTENSITY + gain}`,
      `layer${index} = selected()`,
    ]),
    `Create Sound from formula: "clip", 1, ${-PADDING}, duration + ${PADDING}, ${SAMPLE_RATE}, "0"`,
    ...layers.map(
      (_, index) => `Formula: "self + object[layer${index}, col - ${PADDING * SAMPLE_RATE}]"`,
    ),
    `Save as WAV file: "${outputPath}"`,
  ]);
}
