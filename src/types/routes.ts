import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountTask } from './account';
import type { SessionType } from './records';

export type TabRoutes = {
  Home: undefined;
  Learn: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Landing: undefined;
  SignIn: { task: AccountTask };
  Opening: undefined;
  Setup: undefined;
  FirstPairing: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PairDevice: undefined;
  GetReady: { type: SessionType };
  Live: undefined;
  SessionDetail: { id: string };
  Share: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
