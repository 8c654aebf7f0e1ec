import type { Store } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppNavigator } from './src/navigation/AppNavigator';
import { UnconfiguredScreen } from './src/screens/auth/UnconfiguredScreen';

/** The store carries the services. It is null in a build that names no server. */
export function App({ store }: { store: Store | null }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        {store ? (
          <Provider store={store}>
            <AppNavigator />
          </Provider>
        ) : (
          <UnconfiguredScreen />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
