import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HoursScreen } from '../screens/Hours/HoursScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { WeekScreen } from '../screens/Week/WeekScreen';
import type { TabParams } from './params';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Week" component={WeekScreen} />
      <Tabs.Screen name="Hours" component={HoursScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
