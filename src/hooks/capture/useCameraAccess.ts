import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  type CameraAccess,
  getCameraAccess,
  requestCameraAccess,
} from '../../lib/platform/cameraAccess';

interface CameraAccessState {
  access: CameraAccess | 'pending';
  requestAccess: () => void;
  reportUnavailable: () => void;
}

/** Asks for the camera when the screen gains focus, and checks a denial again on foregrounding. */
export function useCameraAccess(): CameraAccessState {
  const [access, setAccess] = useState<CameraAccessState['access']>('pending');
  const reportUnavailable = useCallback(() => setAccess('unavailable'), []);
  const requestAccess = useCallback(() => {
    requestCameraAccess().then(setAccess, reportUnavailable);
  }, [reportUnavailable]);

  useFocusEffect(requestAccess);

  useEffect(() => {
    if (access !== 'denied') return;
    // Android's prompt itself backgrounds the app, so prompting here would loop.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') getCameraAccess().then(setAccess, reportUnavailable);
    });
    return () => subscription.remove();
  }, [access, reportUnavailable]);

  return { access, requestAccess, reportUnavailable };
}
