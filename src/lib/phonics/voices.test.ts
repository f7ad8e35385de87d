import { expect, test } from 'vitest';

import { formatVoiceAccent, formatVoiceName } from './voiceLabels';
import { selectUsableVoices, type Voice } from './voices';

function createVoice(id: string, fields: Partial<Voice> = {}): Voice {
  return { id, name: id, language: 'en-US', needsNetwork: false, isEnhanced: false, ...fields };
}

test.each([
  createVoice('com.apple.speech.synthesis.voice.BadNews'),
  createVoice('com.apple.eloquence.en-US.Rocko'),
  createVoice('Grandma (English (United States))'),
  createVoice('English (America)+croak espeak-ng'),
  createVoice('Google US English', { needsNetwork: true }),
  createVoice('Thomas', { language: 'fr-FR' }),
])('selectUsableVoices omits $id', (voice) => {
  expect(selectUsableVoices([voice])).toEqual([]);
});

test('selectUsableVoices puts American voices first, led by the preinstalled one', () => {
  const voices = [
    createVoice('en-GB-language', { language: 'en-GB', isEnhanced: true }),
    createVoice('en-us-x-iob-local'),
    createVoice('en-us-x-sfg-local', { isEnhanced: true }),
    createVoice('en-US-language'),
  ];
  expect(selectUsableVoices(voices)).toEqual(voices.toReversed());
});

test.each([
  ['en-us-x-sfg-local', 'en-US', 'Voice SFG, American English'],
  ['en-GB-language', 'en-GB', 'Standard voice, British English'],
  ['Fiona', 'en', 'Fiona, English'],
])('the voice %s in %s is labelled "%s"', (name, language, expected) => {
  const voice = createVoice(name, { language });
  expect(`${formatVoiceName(voice)}, ${formatVoiceAccent(voice)}`).toBe(expected);
});
