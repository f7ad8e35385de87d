import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { fontSources } from './design/fonts';
import { ServicesContext } from './hooks/useServices';
import { reloadAfterActivityRecreation } from './lib/platform/activityRecreation';
import type { Services } from './lib/services';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

/** Holds no state that changes after launch: rendering `ExpoRoot` again resets the router. */
export function Root({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => reloadAfterActivityRecreation(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
