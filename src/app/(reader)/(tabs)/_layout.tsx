import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { TabBar } from '../../../components/shell/TabBar';

// In a browser, both this and `detachInactiveScreens` are off by default, which leaves an inactive
// tab reachable from the keyboard.
if (Platform.OS === 'web') enableScreens();

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="read" />
    </Tabs>
  );
}
