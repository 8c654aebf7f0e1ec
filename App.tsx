import type { Store } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { TapShield } from './src/components/TapShield';
import type { Link } from './src/domain/links';
import { LinksContext } from './src/features/account/PublisherLinks';
import { LiveSignalContext } from './src/features/training/LiveSignalContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import { UnconfiguredScreen } from './src/screens/auth/UnconfiguredScreen';
import { CrashScreen } from './src/screens/main/CrashScreen';
import type { AppServices } from './src/services/appServices';
import { createAppStore } from './src/store/appStore';
import type { LiveSignal } from './src/types/training';
import type { Observable } from './src/utils/observable';

export interface AppRuntime {
  store: Store;
  links: Link[];
  liveSignal: Observable<LiveSignal>;
}

export function startApp(services: AppServices, links: Link[]): AppRuntime {
  return {
    store: createAppStore(services),
    liveSignal: services.liveSignal,
    links,
  };
}

interface Props {
  /** Gives the same runtime at every call, or null in a build that names no server. */
  start: () => AppRuntime | null;
}

function StartedApp({ start }: Props): ReactNode {
  const runtime = start();
  if (!runtime) return <UnconfiguredScreen />;
  return (
    <Provider store={runtime.store}>
      <LiveSignalContext value={runtime.liveSignal}>
        <LinksContext value={runtime.links}>
          <CrashBoundary>
            <AppNavigator />
          </CrashBoundary>
        </LinksContext>
      </LiveSignalContext>
    </Provider>
  );
}

export function App({ start }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <StartedApp start={start} />
        </ErrorBoundary>
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
