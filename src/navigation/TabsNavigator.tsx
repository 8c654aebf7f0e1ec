import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { HistoryScreen } from '../screens/main/HistoryScreen';
import { HomeScreen } from '../screens/main/HomeScreen';
import { LearnScreen } from '../screens/main/LearnScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import type { TabParamList } from '../types/routes';
import { FloatingTabBar } from './FloatingTabBar';
import { wholeHistoryLayout } from './wholeHistoryLayout';

const Tabs = createBottomTabNavigator<TabParamList>();

const tabBar = (props: BottomTabBarProps): ReactNode => (
  <FloatingTabBar {...props} />
);

export function TabsNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenLayout={wholeHistoryLayout}
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
