import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

let wasRootMounted = false;

/**
 * Call it when the root mounts. A second mount means that Android has replaced the activity and
 * kept the process. expo-speech shuts its engine down with the first activity, and starts another
 * only after a reload.
 */
export function reloadAfterActivityRecreation(): void {
  if (wasRootMounted && Platform.OS === 'android') void reloadAppAsync('activity was recreated');
  wasRootMounted = true;
}
