import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { openDialog } from '../lib/store/dialog';
import { useServices } from './useServices';

function confirmDiscard(): Promise<boolean> {
  return openDialog({
    title: 'Discard changes?',
    message: 'Your changes have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen is left by any means, including Android's and the browser's Back. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { exitInterceptor } = useServices();

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const removeBrowserListeners = exitInterceptor.interceptExit(requestExit);
    const removeRouterListener = navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      void requestExit(() => navigation.dispatch(event.data.action));
    });

    function removeListeners(): void {
      removeBrowserListeners();
      removeRouterListener();
    }

    async function requestExit(resumeExit: () => void): Promise<void> {
      if (!(await confirmDiscard())) return;
      removeListeners();
      resumeExit();
    }

    return removeListeners;
  }, [hasUnsavedChanges, navigation, exitInterceptor]);
}
