import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../../../components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      // In a browser, an inactive tab otherwise stays reachable from the keyboard.
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="read" />
    </Tabs>
  );
}
