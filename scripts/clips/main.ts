// Writes every clip to assets/sounds. Needs flite and praat on PATH.
import { join } from 'node:path';

import { CLIP_BLENDS, getClipFileName, SOUNDS } from '../../src/lib/phonics/phonemes';
import { CLIP_DEFINITIONS } from './clipDefinitions';
import { renderClip } from './renderClip';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../assets/sounds');

const phonemes = [...SOUNDS.map((sound) => sound.phoneme), ...CLIP_BLENDS];
for (const phoneme of phonemes) {
  renderClip(CLIP_DEFINITIONS[phoneme], join(OUTPUT_DIRECTORY, getClipFileName(phoneme)));
}
console.log(`Wrote ${phonemes.length} clips`);
