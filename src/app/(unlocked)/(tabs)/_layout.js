import { Tabs } from 'expo-router/js-tabs';

import { SCREEN_OPTIONS } from '../../../components/shell/navigationOptions';
import { TabBar } from '../../../components/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home' }} />
      <Tabs.Screen name="library" options={{ title: 'Library' }} />
      <Tabs.Screen name="progress" options={{ title: 'Progress' }} />
      <Tabs.Screen name="settings" options={{ title: 'Settings' }} />
    </Tabs>
  );
}
