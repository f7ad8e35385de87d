import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../useServices';
import { useStudent } from '../useStudent';
import { usePageErrorNotice } from './usePageErrorNotice';
import { type NavigationMethod, usePageImport } from './usePageImport';

/** A timeout rather than a lock, because an older browser never reports a cancelled picker. */
const PICKER_OPEN_TIMEOUT_MS = 1000;

interface PhotoImport {
  isImporting: boolean;
  openPicker: () => void;
}

export function usePhotoImport(navigationMethod: NavigationMethod): PhotoImport {
  const { photoPicker, temporaryFiles } = useServices();
  const studentId = useStudent().id;
  const displayPageError = usePageErrorNotice();
  const { isImporting, runImport } = usePageImport(navigationMethod);
  const [isPickerBusy, setIsPickerBusy] = useState(false);
  const openTimeRef = useRef(-Infinity);

  async function importPhoto(uri: string | null): Promise<void> {
    if (uri === null) return;
    await runImport({ source: 'library', uri });
    temporaryFiles.removeFile(uri);
  }

  function openPicker(): void {
    if (isImporting || performance.now() - openTimeRef.current < PICKER_OPEN_TIMEOUT_MS) return;
    openTimeRef.current = performance.now();
    // A phone's picker closes first, and then downloads a photo that is in the cloud.
    setIsPickerBusy(Platform.OS !== 'web');
    photoPicker
      .pickPhoto(studentId)
      .finally(() => {
        openTimeRef.current = -Infinity;
        setIsPickerBusy(false);
      })
      .then(importPhoto, displayPageError);
  }

  const importPendingPhoto = useEffectEvent(() => {
    photoPicker.takePendingPhoto(studentId).then(importPhoto, displayPageError);
  });
  useEffect(() => importPendingPhoto(), []);

  return { isImporting: isImporting || isPickerBusy, openPicker };
}
