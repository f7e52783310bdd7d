import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { ClientFileScreen } from '../screens/ClientFile/ClientFileScreen';
import { ConflictScreen } from '../screens/Conflict/ConflictScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { SESSION_ROUTES } from '../screens/sessionRoutes';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const ROUTES = [
  { name: 'Tabs', component: MainTabs },
  { name: 'ClientFile', component: ClientFileScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'Conflict', component: ConflictScreen },
  ...SESSION_ROUTES,
];

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
