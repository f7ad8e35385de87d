import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves this screen; it does nothing once the screen has been left. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // A screen opened by a direct link or a reload has no history.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [navigation]);
}
