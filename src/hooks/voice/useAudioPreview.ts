import { useEffect, useState } from 'react';

import type { Utterance } from '../../lib/phonics/speechOutput';
import { displayToast } from '../../lib/store/toast';
import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

export interface AudioPreview {
  /** The `id` of the preview that is playing. */
  playingId: string | undefined;
  /** Interrupts any other preview, and voices `utterances` in order. */
  playPreview(id: string, utterances: Utterance[]): Promise<void>;
}

const PREVIEW_SPEECH_RATE = 0.8;

export function useAudioPreview(): AudioPreview {
  const { speech } = useServices();
  const isScreenActive = useIsScreenActive();
  const [currentPreview, setCurrentPreview] = useState<{ id: string }>();

  useEffect(() => {
    if (isScreenActive) return () => speech.stopSpeech();
  }, [speech, isScreenActive]);

  async function playPreview(id: string, utterances: Utterance[]): Promise<void> {
    const preview = { id };
    setCurrentPreview(preview);
    for (const [index, utterance] of utterances.entries()) {
      const result = await speech.speakUtterance(utterance, { rate: PREVIEW_SPEECH_RATE });
      if (result === 'unavailable' && index === 0) {
        displayToast('That did not play. Try again, or pick another voice.', 'error');
      }
      if (result !== 'completed') break;
    }
    setCurrentPreview((current) => (current === preview ? undefined : current));
  }

  return { playingId: currentPreview?.id, playPreview };
}
