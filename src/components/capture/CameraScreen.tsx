import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';

import { useCameraAccess } from '../../hooks/capture/useCameraAccess';
import { ColorSchemeContext } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import type { CapturedPhoto } from '../../lib/images/types';
import { CameraProblem } from './CameraProblem';
import { CropStep } from './CropStep';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactNode {
  const { temporaryFiles } = useServices();
  const isFocused = useIsFocused();
  const { access, requestAccess, reportUnavailable } = useCameraAccess();
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);

  useEffect(() => {
    if (photo) return () => temporaryFiles.removeFile(photo.uri);
  }, [photo, temporaryFiles]);

  if (access === 'denied' || access === 'unavailable') {
    return <CameraProblem problem={access} onRetry={requestAccess} />;
  }
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {photo ? (
        <CropStep photo={photo} onRetake={() => setPhoto(null)} />
      ) : (
        <Viewfinder
          isActive={isFocused && access === 'granted'}
          onCapture={setPhoto}
          onMountError={reportUnavailable}
        />
      )}
    </ColorSchemeContext>
  );
}
