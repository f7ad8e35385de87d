import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test, vi } from 'vitest';

import { shardLoaders } from '../../../assets/speech';
import { planAudioSegments } from './audioSegments';
import { CLIP_BLENDS, getClipFileName, SOUNDS } from './phonemes';
import type { Utterance } from './speechOutput';

/** Returns the preferred source of each segment, with a clip as its phonemes in brackets. */
async function describeAudio(utterance: Utterance, usePureSounds = false) {
  const segments = await planAudioSegments(utterance, usePureSounds);
  return segments
    .map(([source]) => (source.kind === 'text' ? source.text : `[${source.phoneme}]`))
    .join(', ');
}

test.each([
  ['S', 'suh', '[S]'],
  ['AE', '[AE]', '[AE]'],
  ['Y UW', 'you', '[Y UW]'],
  ['K W', 'kwuh', '[K], [W]'],
  ['K S', '[K S]', '[K S]'],
  ['SH AH N', 'shun', 'shun'],
  ['S P L', '[S], [P], [L]', '[S], [P], [L]'],
  ['P L AY D', 'plied', 'plied'],
  ['IH D', '[IH D]', '[IH D]'],
  ['JH AH NG', '[JH], ung', '[JH], ung'],
  ['EH ZH', '[EH], [ZH]', '[EH], [ZH]'],
])('%s is voiced as %s, and with pure sounds as %s', async (phonemes, expected, expectedPure) => {
  const utterance: Utterance = { kind: 'syllable', phonemes: phonemes.split(' ') };
  expect(await describeAudio(utterance)).toBe(expected);
  expect(await describeAudio(utterance, true)).toBe(expectedPure);
});

test.each([
  ['read', 'R IY D', 'reed'],
  ['read', 'R EH D', 'red'],
  ['bow', 'B AW', 'bough'],
  ['content', 'K AA N|T EH N T', 'con-tent'],
  ['content', 'K AH N|T EH N T', 'kun tent'],
  ['read-out', 'R IY D|AW T', 'reed out'],
  ['a', 'AH', 'uh'],
  ['shh', 'SH', '[SH]'],
])('the word "%s" with the reading %s is voiced as "%s"', async (word, reading, expected) => {
  const syllables = reading.split('|').map((syllable) => syllable.split(' '));
  expect(await describeAudio({ kind: 'word', word, syllables })).toBe(expected);
});

test.each([
  ['A', 'eigh'],
  ['B', 'b'],
  ["'", 'apostrophe'],
  ['-', 'hyphen'],
])('the name of %s is voiced as "%s"', async (letter, expected) => {
  expect(await describeAudio({ kind: 'letterName', letter })).toBe(expected);
});

test.each([
  ['S IH T', '[S], [IH], [T]'],
  ['IH D', '[IH D]'],
])('%s is played as %s when the speech texts fail to load', async (phonemes, expected) => {
  const loadShard = vi.spyOn(shardLoaders, 'ih').mockRejectedValue(new Error('offline'));
  onTestFinished(() => loadShard.mockRestore());
  expect(await describeAudio({ kind: 'syllable', phonemes: phonemes.split(' ') })).toBe(expected);
});

test('the bundled clips are those of the 40 sounds and the blends', () => {
  const phonemes = [...SOUNDS.map((sound) => sound.phoneme), ...CLIP_BLENDS];
  const fileNames = readdirSync(new URL('../../../assets/sounds', import.meta.url));
  expect(SOUNDS).toHaveLength(40);
  expect(fileNames.sort()).toEqual(phonemes.map(getClipFileName).sort());
});
