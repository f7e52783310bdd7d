import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';

import { ClientsScreen } from '../screens/Clients/ClientsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { TAB_NAVIGATOR_PROPS } from './tabNavigatorProps';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tabs.Navigator {...TAB_NAVIGATOR_PROPS}>
      <Tabs.Screen name="Today" component={TodayScreen} options={{ icon: CalendarDays }} />
      <Tabs.Screen name="Clients" component={ClientsScreen} options={{ icon: Users }} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ icon: SlidersHorizontal }}
      />
    </Tabs.Navigator>
  );
}
