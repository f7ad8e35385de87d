import { useEffect, useEffectEvent } from 'react';

/** Longer than a system keyboard's, because young children press slowly. */
const INITIAL_DELAY_MS = 800;
const REPEAT_INTERVAL_MS = 140;

export function useKeyRepeat(isHeld: boolean, onRepeat: () => void): void {
  const notifyRepeat = useEffectEvent(onRepeat);

  useEffect(() => {
    if (!isHeld) return;
    let timeoutId = setTimeout(function repeatKey() {
      notifyRepeat();
      timeoutId = setTimeout(repeatKey, REPEAT_INTERVAL_MS);
    }, INITIAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isHeld]);
}
