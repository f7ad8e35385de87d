import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker } from '../../images/types';
import type { LocalDatabase } from '../../store/localDatabase';
import { openPickerOwnerStore } from '../../store/pickerOwner';

// Only an asset's URI is used. Its size can be 0, and the system's decoder reads HEIC.

/** iOS gives its result while the picker is still closing, when no dialog can be presented. */
const DISMISSAL_DURATION_MS = 500;

export function createPhotoPicker(database: LocalDatabase): PhotoPicker {
  function setOwnerId(studentId: string | null): void {
    if (Platform.OS === 'android') openPickerOwnerStore(database).updateValue(() => studentId);
  }

  return {
    async pickPhoto(studentId) {
      setOwnerId(studentId);
      try {
        const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
        return assets?.[0].uri ?? null;
      } finally {
        if (Platform.OS === 'ios')
          await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
        setOwnerId(null);
      }
    },

    async takePendingPhoto(studentId) {
      if (openPickerOwnerStore(database).getValue() !== studentId) return null;
      setOwnerId(null);
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`photo picker failed: ${result.message}`);
      return result?.assets?.[0].uri ?? null;
    },
  };
}
