import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';

import { TabBarHeightContext } from '@/components/layout/ScreenContext';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <TabBarHeightContext value={tabBarHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="shelf" />
        <Tabs.Screen name="workshop" />
      </Tabs>
    </TabBarHeightContext>
  );
}
