import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from './useServices';

const MESSAGE_SPEECH_RATE = 0.9;

/** Speaks a hint or a problem when it appears, for a child who cannot read it yet. */
export function useSpokenMessage(text: string | null): void {
  const { speech } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (text === null || !isFocused) return;
    let isSpeaking = true;
    void speech.speakUtterance({ kind: 'text', text }, { rate: MESSAGE_SPEECH_RATE }).then(() => {
      isSpeaking = false;
    });
    return () => {
      // Once the message has ended, the current utterance belongs to someone else.
      if (isSpeaking) speech.stopSpeech();
    };
  }, [speech, text, isFocused]);
}
