import { useEffect } from 'react';

import { removeOrphanFiles } from '../../lib/images/removeOrphanFiles';
import { useServices } from '../useServices';

/** Keeps the listing of files off the start-up path. */
const START_DELAY_MS = 1500;

export function useOrphanFileRemoval(): void {
  const services = useServices();

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      // A failure costs only disk space, and the next launch tries again.
      removeOrphanFiles(services).catch(() => undefined);
    }, START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [services]);
}
