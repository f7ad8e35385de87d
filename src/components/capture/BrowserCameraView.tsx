import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type { StillCamera } from '../../hooks/capture/useShutter';
import { captureFrame, openCameraStream, stopCameraStream } from '../../lib/platform/browserCamera';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface BrowserCameraViewProps {
  ref: Ref<StillCamera>;
  onCameraReady: () => void;
  onMountError: () => void;
}

/**
 * Takes the place of expo-camera's view in a browser, where that one is fixed at 640×480, shows
 * print mirrored, and leaves the camera on if it is unmounted while the camera starts.
 */
export function BrowserCameraView({
  ref,
  onCameraReady,
  onMountError,
}: BrowserCameraViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportMountError = useEffectEvent(onMountError);

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = openCameraStream();
    pendingStream.then(
      (stream) => (video.srcObject = stream),
      () => reportMountError(),
    );
    return () => void pendingStream.then(stopCameraStream, () => undefined);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      takePictureAsync: async ({ quality }) => ({
        uri: await captureFrame(videoRef.current!, quality),
      }),
    }),
    [],
  );

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={onCameraReady}
      style={VIDEO_STYLE}
    />
  );
}
