import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useOpenRestoredSession } from '../features/timer/useOpenRestoredSession';
import { FishScreen } from '../screens/FishScreen';
import { LogScreen } from '../screens/LogScreen';
import { MapScreen } from '../screens/MapScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { TodayScreen } from '../screens/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  useOpenRestoredSession();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Fish" component={FishScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
