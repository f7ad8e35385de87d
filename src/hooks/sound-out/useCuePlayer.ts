import { useEffect, useState } from 'react';

import { createCuePlayer, type CuePlayer } from '../../lib/phonics/cues/cuePlayer';
import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

/** Returns a player that stops when the screen is left or the app is backgrounded. */
export function useCuePlayer(): CuePlayer {
  const { speech } = useServices();
  const [player] = useState(() => createCuePlayer(speech));
  const isActive = useIsScreenActive();

  useEffect(() => player.stopCues, [player, isActive]);

  return player;
}
