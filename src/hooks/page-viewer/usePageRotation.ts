import { useState } from 'react';

import { rotatePage } from '../../lib/images/rotatePage';
import type { PageCapture } from '../../lib/store/pages';
import { usePageErrorNotice } from '../capture/usePageErrorNotice';
import { useServices } from '../useServices';

export interface PageRotation {
  /** Stays true after success, because the viewer is then replaced by one for the new image. */
  isRotating: boolean;
  startRotation: () => void;
}

export function usePageRotation(record: PageCapture): PageRotation {
  const services = useServices();
  const displayPageError = usePageErrorNotice();
  const [isRotating, setIsRotating] = useState(false);

  function startRotation(): void {
    setIsRotating(true);
    rotatePage(services, record).catch((error) => {
      setIsRotating(false);
      displayPageError(error);
    });
  }

  return { isRotating, startRotation };
}
