import { join } from 'node:path';

import { runPraat } from '../../scripts/clips/runPraat';
import { getClipFileName } from '../../src/lib/phonics/phonemes';

const FORMANT_NUMBERS = [1, 2, 3];

/** Returns the value of each Praat query after `commands` have run. */
function queryPraat(commands: string[], queries: string[]) {
  const output = runPraat(() => [
    ...commands,
    ...queries.flatMap((query) => [`value = ${query}`, 'appendInfoLine: value']),
  ]);
  return output.trim().split('\n').map(Number);
}

/** Selects the clip without its silent padding, and sets `duration`. */
function createLoadCommands(phoneme: string) {
  const path = join(import.meta.dirname, '../../assets/sounds', getClipFileName(phoneme));
  return [
    `Read from file: "${path}"`,
    'duration = Get total duration',
    'Extract part: 0.05, duration - 0.05, "rectangular", 1, "no"',
    'duration = Get total duration',
  ];
}

/** Returns F1, F2 and F3 in hertz between two fractions of the clip's duration. */
export function measureFormants(phoneme: string, start = 0.3, end = 0.7) {
  return queryPraat(
    [...createLoadCommands(phoneme), 'To Formant (burg): 0.005, 5, 5000, 0.025, 50'],
    FORMANT_NUMBERS.map(
      (number) => `Get quantile: ${number}, duration * ${start}, duration * ${end}, "hertz", 0.5`,
    ),
  );
}

/** Returns the mean and standard deviation of F1, F2 and F3 for Peterson and Barney's men. */
export function getReferenceFormants(phoneme: string) {
  const values = queryPraat(
    [
      'Create formant table (Peterson & Barney 1952)',
      'Extract rows where column (text): "Type", "is equal to", "m"',
      `Extract rows where column (text): "Vowel", "is equal to", "${phoneme.toLowerCase()}"`,
    ],
    FORMANT_NUMBERS.flatMap((number) => [
      `Get mean: "F${number}"`,
      `Get standard deviation: "F${number}"`,
    ]),
  );
  return FORMANT_NUMBERS.map((_, index) => ({
    mean: values[index * 2],
    standardDeviation: values[index * 2 + 1],
  }));
}

export function measureLevels(phoneme: string) {
  const [decibels, peak] = queryPraat(createLoadCommands(phoneme), [
    'Get intensity (dB)',
    'Get absolute extremum: 0, 0, "none"',
  ]);
  return { decibels, peak };
}

/** Returns the share of the clip's frames that have a pitch. */
export function measureVoicedFraction(phoneme: string) {
  const [voicedCount, frameCount] = queryPraat(
    [...createLoadCommands(phoneme), 'To Pitch: 0.005, 75, 200'],
    ['Count voiced frames', 'Get number of frames'],
  );
  return voicedCount / frameCount;
}

/**
 * Returns the decibels by which the band of an "uh" (its F1 and F2) peaks higher in the clip's last
 * third than it lies in the middle third.
 */
export function measureTrailingVowelRise(phoneme: string) {
  const [middleLevel, endLevel] = queryPraat(
    [
      ...createLoadCommands(phoneme),
      'Filter (pass Hann band): 500, 1400, 100',
      'To Intensity: 100, 0, "yes"',
    ],
    [
      'Get mean: duration / 3, duration * 2 / 3, "energy"',
      'Get maximum: duration * 2 / 3, duration, "none"',
    ],
  );
  return endLevel - middleLevel;
}

/** Returns the clip's spectral centre of gravity in hertz. */
export function measureSpectralCenter(phoneme: string) {
  return queryPraat(
    [...createLoadCommands(phoneme), 'To Spectrum: "yes"'],
    ['Get centre of gravity: 2'],
  )[0];
}

/** Returns the share of the clip's energy that lies in the first harmonics of a man's voice. */
export function measureVoiceBarShare(phoneme: string) {
  const [voiceBarEnergy, totalEnergy] = queryPraat(
    [...createLoadCommands(phoneme), 'To Spectrum: "yes"'],
    ['Get band energy: 0, 300', 'Get band energy: 0, 8000'],
  );
  return voiceBarEnergy / totalEnergy;
}
