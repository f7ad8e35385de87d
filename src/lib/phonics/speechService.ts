import { planAudioSegments, type AudioSegment } from './audioSegments';
import { runPlayback, type Playback, type PlaybackCallbacks } from './playback';
import type { SpeechOutput, UtteranceResult } from './speechOutput';
import { createVoiceCache, findActiveVoice, type Voice, type VoiceSource } from './voices';

export interface SpeechRequest {
  text: string;
  voice: Voice;
  rate: number;
}

export interface SpeechEngine extends VoiceSource {
  speakText(request: SpeechRequest, callbacks: PlaybackCallbacks): Playback;
}

export interface ClipPlayer {
  /** Plays the bundled clip of a `Sound.phoneme` or of one of `CLIP_BLENDS`. */
  playClip(phoneme: string, callbacks: PlaybackCallbacks): Playback;
}

export interface SpeechService extends SpeechOutput {
  /** Returns the offline English voices installed now, the default first. Never rejects. */
  listVoices(): Promise<Voice[]>;
}

interface SpeechDependencies {
  engine: SpeechEngine;
  clipPlayer: ClipPlayer;
  getSettings(): { voiceId: string | null; usePureSounds: boolean };
}

interface UtteranceContext {
  rate: number;
  signal: AbortSignal;
  onStart(): void;
}

const BASE_DURATION_LIMIT_MS = 1500;
/** About twice the time that an engine takes per character at rate 1. */
const CHARACTER_DURATION_LIMIT_MS = 150;

export function createSpeechService({
  engine,
  clipPlayer,
  getSettings,
}: SpeechDependencies): SpeechService {
  const voiceCache = createVoiceCache(engine);
  let currentUtterance: AbortController | undefined;

  async function speakText(text: string, context: UtteranceContext): Promise<UtteranceResult> {
    const { rate } = context;
    const voice = findActiveVoice(await voiceCache.getVoices(), getSettings().voiceId);
    const maxDurationMs =
      (BASE_DURATION_LIMIT_MS + text.length * CHARACTER_DURATION_LIMIT_MS) / rate;
    const result = voice
      ? await runPlayback((callbacks) => engine.speakText({ text, voice, rate }, callbacks), {
          ...context,
          maxDurationMs,
        })
      : 'unavailable';
    // A voice may have been installed or removed since the list was read.
    if (result === 'unavailable') voiceCache.invalidateVoices();
    return result;
  }

  function playClip(phoneme: string, context: UtteranceContext): Promise<UtteranceResult> {
    return runPlayback((callbacks) => clipPlayer.playClip(phoneme, callbacks), {
      ...context,
      maxDurationMs: BASE_DURATION_LIMIT_MS,
    });
  }

  async function playSegment(
    segment: AudioSegment,
    context: UtteranceContext,
  ): Promise<UtteranceResult> {
    for (const source of segment) {
      const result = await (source.kind === 'text'
        ? speakText(source.text, context)
        : playClip(source.phoneme, context));
      if (context.signal.aborted) return 'interrupted';
      if (result === 'completed') return result;
    }
    return 'unavailable';
  }

  return {
    async speakUtterance(utterance, { rate, onStart }) {
      currentUtterance?.abort();
      currentUtterance = new AbortController();
      let hasStarted = false;
      const context: UtteranceContext = {
        rate,
        signal: currentUtterance.signal,
        onStart() {
          if (!hasStarted) onStart?.();
          hasStarted = true;
        },
      };

      for (const segment of await planAudioSegments(utterance, getSettings().usePureSounds)) {
        const result = await playSegment(segment, context);
        if (result !== 'completed') return result;
      }
      return 'completed';
    },
    stopSpeech() {
      currentUtterance?.abort();
    },
    listVoices() {
      voiceCache.invalidateVoices();
      return voiceCache.getVoices();
    },
  };
}
