// Writes the clip of every sound to assets/sounds. Needs flite and praat on PATH.
import { join } from 'node:path';

import { getClipFileName, SOUNDS } from '../../src/lib/phonics/phonemes';
import { CLIP_DEFINITIONS } from './clipDefinitions';
import { renderClip } from './renderClip';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../assets/sounds');

for (const { phoneme } of SOUNDS) {
  renderClip(CLIP_DEFINITIONS[phoneme], join(OUTPUT_DIRECTORY, getClipFileName(phoneme)));
}
console.log(`Wrote ${SOUNDS.length} clips`);
