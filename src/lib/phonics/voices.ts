export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
  needsNetwork: boolean;
  isEnhanced: boolean;
}

export interface VoiceSource {
  /** May never settle: a browser with no voices reports nothing. */
  getVoices(): Promise<Voice[]>;
  /** Time after which an unanswered `getVoices` counts as an empty list. */
  voiceListTimeoutMs: number;
}

export interface VoiceCache {
  /** Returns the usable voices, the default first. Never rejects. */
  getVoices(): Promise<Voice[]>;
  /** Makes the next `getVoices` ask the source again. */
  invalidateVoices(): void;
}

// Apple's sound-effect and Eloquence voices, which a browser identifies by name alone, and
// eSpeak's variants ("English+croak").
const NOVELTY_ID_PATTERN = /^com\.apple\.eloquence\.|\+/;
const NOVELTY_NAME_PATTERN =
  /(^|\.)(Albert|Bad ?News|Bahh|Bells|Boing|Bubbles|Cellos|Deranged|Eddy|Flo|Fred|Good ?News|Grandma|Grandpa|Hysterical|Jester|Junior|Kathy|Organ|Princess|Ralph|Reed|Rocko|Sandy|Shelley|Superstar|Trinoids|Whisper|Wobble|Zarvox)\b/;

// Android also lists voices that are not downloaded; its alias for a locale's default always is.
const PREINSTALLED_ID_PATTERN = /-(language|default)$|Samantha/;

function isUsableVoice({ id, language, needsNetwork }: Voice): boolean {
  const isNovelty = NOVELTY_ID_PATTERN.test(id) || NOVELTY_NAME_PATTERN.test(id);
  return /^en(-|$)/i.test(language) && !needsNetwork && !isNovelty;
}

/** The dictionary's pronunciations are American, so the accent outweighs the other criteria. */
function getVoiceScore({ id, language, isEnhanced }: Voice): number {
  const isAmerican = /^en-US$/i.test(language);
  return (isAmerican ? 4 : 0) + (PREINSTALLED_ID_PATTERN.test(id) ? 2 : 0) + (isEnhanced ? 1 : 0);
}

/** Returns the English voices that work offline and are not novelties, the best first. */
export function selectUsableVoices(voices: readonly Voice[]): Voice[] {
  return voices
    .filter(isUsableVoice)
    .sort(
      (left, right) =>
        getVoiceScore(right) - getVoiceScore(left) || left.id.localeCompare(right.id),
    );
}

/** Returns the voice with `voiceId`, or the default if that voice is unset or was uninstalled. */
export function findActiveVoice(
  voices: readonly Voice[],
  voiceId: string | null,
): Voice | undefined {
  return voices.find((voice) => voice.id === voiceId) ?? voices[0];
}

/** Asks `source` on first use. An unanswered request delays callers once, not on every call. */
export function createVoiceCache(source: VoiceSource): VoiceCache {
  let cachedVoices: Promise<Voice[]> | undefined;
  let isRequestPending = false;

  async function requestVoices(): Promise<Voice[]> {
    isRequestPending = true;
    const voices = await source.getVoices().then(selectUsableVoices, () => []);
    isRequestPending = false;
    cachedVoices = Promise.resolve(voices);
    return voices;
  }

  return {
    getVoices() {
      cachedVoices ??= Promise.race([
        requestVoices(),
        new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), source.voiceListTimeoutMs)),
      ]);
      return cachedVoices;
    },
    invalidateVoices() {
      if (!isRequestPending) cachedVoices = undefined;
    },
  };
}
