import { useCallback, useEffect, useState } from 'react';

import type { Voice } from '../../lib/phonics/voices';
import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

interface VoiceList {
  /** Undefined until the first answer. */
  voices: Voice[] | undefined;
  reloadVoices(): Promise<Voice[]>;
}

/** Lists the usable voices, and again on returning from the system settings. */
export function useVoices(): VoiceList {
  const { speech } = useServices();
  const isScreenActive = useIsScreenActive();
  const [voices, setVoices] = useState<Voice[]>();

  const reloadVoices = useCallback(() => {
    const pendingVoices = speech.listVoices();
    void pendingVoices.then(setVoices);
    return pendingVoices;
  }, [speech]);

  useEffect(() => {
    if (isScreenActive) void reloadVoices();
  }, [isScreenActive, reloadVoices]);

  return { voices, reloadVoices };
}
