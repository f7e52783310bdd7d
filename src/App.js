import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesProvider } from './context/ServicesContext';
import { AppShell } from './navigation/AppShell';
import { createAppStore } from './store';
import { startApp } from './store/appLifecycle';

/** @param {{services: object}} props The device capabilities, built by the entry point. */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider store={store}>
              <AppShell />
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
