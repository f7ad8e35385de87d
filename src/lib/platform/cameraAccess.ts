import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

/** Never prompts. A permission that has not been asked for yet counts as denied. */
export async function getCameraAccess(): Promise<CameraAccess> {
  // Only a browser can tell in advance; a phone with no camera fails to start the preview.
  if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'unavailable';
  return (await Camera.getCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Prompts if the system still allows it. `canAskAgain` is not reliable, so it is not consulted. */
export async function requestCameraAccess(): Promise<CameraAccess> {
  const access = await getCameraAccess();
  if (access !== 'denied') return access;
  // A browser's request also fails when the user allows a camera that is busy.
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : getCameraAccess();
}
