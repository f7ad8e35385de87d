import type { Page } from '@playwright/test';

export interface AudioRecord {
  /** The text given to the speech engine, or "clip:AE" for the clip of AE. */
  label: string;
  /** `performance.now()` in the page when the audio was requested. */
  startTime: number;
  /** Absent while the audio plays. */
  endTime?: number;
  /** Absent for a clip. */
  rate?: number;
  voiceId?: string;
}

interface SpeechRecorderOptions {
  /** An empty list is a device with no voice. */
  voices?: Pick<SpeechSynthesisVoice, 'name' | 'lang' | 'localService'>[];
  utteranceDurationMs?: number;
}

declare global {
  interface Window {
    audioRecords: AudioRecord[];
  }
}

/** Runs in the page. Like Chromium's, it queues utterances and reports `cancel` as an error. */
function replaceSpeechSynthesis({ voices, utteranceDurationMs }: Required<SpeechRecorderOptions>) {
  const queue: SpeechSynthesisUtterance[] = [];
  let timer: ReturnType<typeof setTimeout>;

  function emitEvent(
    utterance: SpeechSynthesisUtterance | undefined,
    type: 'start' | 'end' | 'error',
  ) {
    const event = new Event(type) as SpeechSynthesisErrorEvent;
    utterance?.dispatchEvent(event);
    utterance?.[`on${type}`]?.(event);
  }

  function playNextUtterance() {
    timer = setTimeout(() => {
      timer = setTimeout(() => {
        const utterance = queue.shift();
        if (queue.length > 0) playNextUtterance();
        emitEvent(utterance, 'end');
      }, utteranceDurationMs);
      emitEvent(queue[0], 'start');
    });
  }

  Object.assign(window, { SpeechSynthesisUtterance: class extends EventTarget {} });
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => voices.map((voice) => ({ ...voice, voiceURI: voice.name })),
      speak(utterance: SpeechSynthesisUtterance) {
        if (queue.push(utterance) === 1) playNextUtterance();
      },
      cancel() {
        clearTimeout(timer);
        emitEvent(queue.splice(0)[0], 'error');
      },
    },
  });
}

/** Runs in the page. */
function recordAudioCalls() {
  window.audioRecords = [];

  function addRecord(
    fields: Omit<AudioRecord, 'startTime'>,
    target: EventTarget,
    endEvents: string[],
  ) {
    const record: AudioRecord = { ...fields, startTime: performance.now() };
    window.audioRecords.push(record);
    for (const type of endEvents) {
      target.addEventListener(type, () => (record.endTime ??= performance.now()), true);
    }
  }

  const speak = speechSynthesis.speak.bind(speechSynthesis);
  speechSynthesis.speak = (utterance) => {
    const { text, rate, voice } = utterance;
    addRecord({ label: text, rate, voiceId: voice?.voiceURI }, utterance, ['end', 'error']);
    speak(utterance);
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    const [, name] = decodeURIComponent(this.src).match(/sounds\/(\w+)\./)!;
    // The app silences an interrupted clip by muting it.
    addRecord({ label: `clip:${name.toUpperCase()}` }, this, ['pause', 'volumechange', 'error']);
    return play.call(this);
  };
}

/** Records what the browser's own speech engine and the clips play. Call before `page.goto`. */
export async function installAudioRecorder(page: Page) {
  await page.addInitScript(recordAudioCalls);
}

/** Gives the page a stand-in speech engine and records its audio. Call before `page.goto`. */
export async function installSpeechRecorder(
  page: Page,
  {
    voices = [{ name: 'Test Voice', lang: 'en-US', localService: true }],
    utteranceDurationMs = 80,
  }: SpeechRecorderOptions = {},
) {
  // One script, because Playwright does not define the order of several.
  const options = JSON.stringify({ voices, utteranceDurationMs });
  await page.addInitScript(`(${replaceSpeechSynthesis})(${options}); (${recordAudioCalls})();`);
}

/** Returns everything voiced since the page loaded, in order. */
export function getAudioRecords(page: Page) {
  return page.evaluate(() => window.audioRecords);
}

export async function getVoicedLabels(page: Page) {
  return (await getAudioRecords(page)).map((record) => record.label);
}
