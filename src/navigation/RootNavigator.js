import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { ClientFileScreen } from '../screens/ClientFile/ClientFileScreen';
import { ConflictScreen } from '../screens/Conflict/ConflictScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SourcesScreen } from '../screens/Review/SourcesScreen';
import { QuotesScreen } from '../screens/Risk/QuotesScreen';
import { RiskScreen } from '../screens/Risk/RiskScreen';
import { AddendumScreen } from '../screens/Summary/AddendumScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { TranscriptScreen } from '../screens/Transcript/TranscriptScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

const ROUTES = [
  { name: 'Tabs', component: MainTabs },
  { name: 'ClientFile', component: ClientFileScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'Conflict', component: ConflictScreen },
  { name: 'Capture', component: CaptureScreen },
  { name: 'Risk', component: RiskScreen },
  { name: 'Quotes', component: QuotesScreen },
  { name: 'Review', component: ReviewScreen },
  { name: 'Sources', component: SourcesScreen },
  { name: 'Transcript', component: TranscriptScreen },
  { name: 'Summary', component: SummaryScreen },
  { name: 'Addendum', component: AddendumScreen },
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
