import { Tabs } from 'expo-router/js-tabs';

import { HasTabBarContext } from '../../../components/ui';
import { FloatingTabBar, TAB_ICONS } from '../components/FloatingTabBar';
import { TabBarScrim } from '../components/TabBarScrim';

const renderTabBar = (props) => (
  <>
    <TabBarScrim />
    <FloatingTabBar {...props} />
  </>
);

export function TabsLayout() {
  return (
    <HasTabBarContext value>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.keys(TAB_ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
