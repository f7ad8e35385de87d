import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine } from '../phonics/speechService';
import type { Voice } from '../phonics/voices';
import { configureAudioSession } from './audioSession';

function convertVoice(voice: Speech.Voice | Speech.WebVoice): Voice {
  return {
    id: voice.identifier,
    name: voice.name,
    // Chrome on Android reports "en_US".
    language: voice.language.replace('_', '-'),
    // On Android only the identifier tells: "en-us-x-sfg-network" or "en-us-x-sfg-local".
    needsNetwork:
      'localService' in voice ? !voice.localService : voice.identifier.endsWith('-network'),
    isEnhanced: voice.quality === Speech.VoiceQuality.Enhanced,
  };
}

export const speechEngine: SpeechEngine = {
  // A phone always answers, but Android must first start its engine.
  voiceListTimeoutMs: Platform.OS === 'web' ? 1000 : 5000,

  async getVoices() {
    // Every utterance needs a voice, so the session is configured before the first one.
    const [voices] = await Promise.all([Speech.getAvailableVoicesAsync(), configureAudioSession()]);
    return voices.map(convertVoice);
  },

  speakText({ text, voice, rate }, { onStart, onDone, onError }) {
    Speech.speak(text, {
      voice: voice.id,
      // Android cannot parse a tag with a region, and falls back to the device's language.
      language: Platform.OS === 'android' ? 'en' : voice.language,
      rate,
      onStart,
      onDone,
      onStopped: onDone,
      onError,
    });
    return { stop: () => void Speech.stop() };
  },
};
