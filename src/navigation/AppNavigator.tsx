import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { DeletingScreen } from '../screens/auth/DeletingScreen';
import { LandingScreen } from '../screens/auth/LandingScreen';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CheckInScreen } from '../screens/main/CheckInScreen';
import { GetReadyScreen } from '../screens/main/GetReadyScreen';
import { LiveScreen } from '../screens/main/LiveScreen';
import { MyPlanScreen } from '../screens/main/MyPlanScreen';
import { PairTrainerScreen } from '../screens/main/PairTrainerScreen';
import { PastCheckInsScreen } from '../screens/main/PastCheckInsScreen';
import { SavePdfScreen } from '../screens/main/SavePdfScreen';
import { SessionDetailScreen } from '../screens/main/SessionDetailScreen';
import { ShareScreen } from '../screens/main/ShareScreen';
import { FirstPairingScreen } from '../screens/onboarding/FirstPairingScreen';
import { FirstPlanScreen } from '../screens/onboarding/FirstPlanScreen';
import { SetupScreen } from '../screens/onboarding/SetupScreen';
import { type Flow, selectFlow } from '../store/selectors';
import { colors } from '../theme/colors';
import type { AppStackParamList } from '../types/routes';
import { TabsNavigator } from './TabsNavigator';
import { wholeHistoryLayout } from './wholeHistoryLayout';

const Stack = createNativeStackNavigator<AppStackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

const SCREENS: Record<Exclude<Flow, 'loading'>, ReactNode> = {
  opening: <Stack.Screen name="Opening" component={OpeningScreen} />,
  deleting: <Stack.Screen name="Deleting" component={DeletingScreen} />,
  signIn: (
    <>
      <Stack.Screen name="Landing" component={LandingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </>
  ),
  setup: (
    <>
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="FirstPlan" component={FirstPlanScreen} />
    </>
  ),
  firstPairing: (
    <Stack.Screen name="FirstPairing" component={FirstPairingScreen} />
  ),
  main: (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabsNavigator}
        options={{ animation: 'none' }}
      />
      <Stack.Screen name="PairTrainer" component={PairTrainerScreen} />
      <Stack.Screen name="MyPlan" component={MyPlanScreen} />
      <Stack.Screen name="GetReady" component={GetReadyScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      <Stack.Screen name="PastCheckIns" component={PastCheckInsScreen} />
      <Stack.Screen name="SavePdf" component={SavePdfScreen} />
      <Stack.Screen name="Live" component={LiveScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen
        name="Share"
        component={ShareScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
    </>
  ),
};

export function AppNavigator(): ReactNode {
  const flow = useAppSelector(selectFlow);
  // Building the navigator here would only hold up the reading of her records.
  if (flow === 'loading') return <LoadingScreen />;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={wholeHistoryLayout}
        screenOptions={{ headerShown: false }}
      >
        {SCREENS[flow]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
