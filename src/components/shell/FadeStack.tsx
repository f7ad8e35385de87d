import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { durations } from '../../design/motion';

export function FadeStack(props: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactNode {
  return (
    <Stack
      {...props}
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        animationDuration: durations.fade,
        // A child drags across the whole screen; on iOS that must not go back.
        gestureEnabled: false,
      }}
    />
  );
}
