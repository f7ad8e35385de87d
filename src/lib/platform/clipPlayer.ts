import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import { getClipFileName } from '../phonics/phonemes';
import type { ClipPlayer } from '../phonics/speechService';
import { configureAudioSession } from './audioSession';

const CLIP_ASSETS = require.context('../../../assets/sounds', false, /\.wav$/);
const STATUS_INTERVAL_MS = 50;
const RELEASE_DELAY_MS = 2000;

/** Mutes first: pausing a player that is still starting is an unhandled rejection in a browser. */
function disposePlayer(player: AudioPlayer): void {
  player.muted = true;
  setTimeout(() => {
    player.remove();
    player.release();
  }, RELEASE_DELAY_MS);
}

export const clipPlayer: ClipPlayer = {
  playClip(phoneme, { onStart, onDone, onError }) {
    // A browser refuses audio before the first gesture, and expo-audio does not report it.
    if (navigator.userActivation?.hasBeenActive === false) {
      throw new Error(`clip ${phoneme} cannot play before a user gesture`);
    }

    let isFinished = false;
    const player = createAudioPlayer(CLIP_ASSETS(`./${getClipFileName(phoneme)}`), {
      // Deactivating the iOS session would cut off the speech that follows the clip.
      keepAudioSessionActive: true,
      // iOS reports the start of playback only through this periodic update.
      updateInterval: STATUS_INTERVAL_MS,
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.playing || status.didJustFinish) onStart();
      if (status.error) finishPlayback(onError);
      else if (status.didJustFinish) finishPlayback(onDone);
    });

    function finishPlayback(onFinish?: () => void): void {
      if (isFinished) return;
      isFinished = true;
      subscription.remove();
      disposePlayer(player);
      onFinish?.();
    }

    configureAudioSession()
      .then(() => {
        if (!isFinished) player.play();
      })
      // iOS throws when it cannot activate the session, as during a phone call.
      .catch(() => finishPlayback(onError));
    return { stop: () => finishPlayback() };
  },
};
