import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountTask } from './account';
import type { Plan, SessionType } from './records';

export type TabParamList = {
  Home: undefined;
  Learn: undefined;
  History: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  Landing: undefined;
  SignIn: { task: AccountTask };
  Opening: undefined;
  Deleting: undefined;
  Setup: { plan: Plan } | undefined;
  FirstPlan: { plan?: Plan };
  FirstPairing: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PairTrainer: undefined;
  MyPlan: undefined;
  GetReady: { type: SessionType };
  Live: undefined;
  SessionDetail: { id: string; justFinished?: boolean; abandoned?: boolean };
  CheckIn: { id?: string };
  PastCheckIns: undefined;
  Share: undefined;
  SavePdf: { weeks: number };
};

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppStackParamList {}
  }
}
