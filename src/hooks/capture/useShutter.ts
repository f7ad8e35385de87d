import type { RefObject } from 'react';

import { PageError } from '../../lib/images/pageError';
import type { CapturedPhoto } from '../../lib/images/types';
import { withResource } from '../../lib/images/withResource';
import { useServices } from '../useServices';
import { useExclusiveTask } from './useExclusiveTask';
import { usePageErrorNotice } from './usePageErrorNotice';

const PICTURE_QUALITY = 0.95;

export interface StillCamera {
  takePictureAsync(options: { quality: number }): Promise<{ uri: string }>;
}

interface Shutter {
  isCapturing: boolean;
  pressShutter: () => void;
}

/** `onCapture` takes over the photo's temporary file. */
export function useShutter(
  cameraRef: RefObject<StillCamera | null>,
  onCapture: (photo: CapturedPhoto) => void,
): Shutter {
  const { imageEditor, temporaryFiles } = useServices();
  const displayPageError = usePageErrorNotice();
  const { isRunning, runTask } = useExclusiveTask();

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    const { uri } = await cameraRef.current.takePictureAsync({ quality: PICTURE_QUALITY });
    // The crop is cut by the editor, so the size has to be the one that the editor decodes.
    const size = await withResource(imageEditor.openImage(uri), async ({ width, height }) => ({
      width,
      height,
    }));
    const isCameraOpen = cameraRef.current !== null;
    if (isCameraOpen) onCapture({ uri, ...size });
    else temporaryFiles.removeFile(uri);
  }

  function pressShutter(): void {
    runTask(capturePhoto).catch((cause: unknown) => {
      // Leaving the screen cancels a capture, which is not a failure to report.
      if (cameraRef.current) displayPageError(new PageError('captureFailed', { cause }));
    });
  }

  return { isCapturing: isRunning, pressShutter };
}
