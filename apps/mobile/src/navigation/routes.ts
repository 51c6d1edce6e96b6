import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabName = 'Prices' | 'Strategy' | 'Home' | 'Sessions' | 'More';
export type TabParamList = Record<TabName, undefined>;

type StackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Code: { email: string; isPasswordForgotten: boolean };

  NewPasswordPrompt: undefined;
  EmailProofPrompt: undefined;
  Setup: undefined;

  Tabs: NavigatorScreenParams<TabParamList>;
  Session: { id: string };
  Devices: undefined;
  AddCharger: undefined;
  Charger: { id: string; locationId: string };
  CarForm: { id: string } | undefined;
  LocationForm: { id: string } | undefined;
  Members: undefined;
  Load: undefined;
  Notifications: undefined;
  Account: undefined;
  EmailProof: undefined;
};

export const Stack = createNativeStackNavigator<StackParamList>();

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
  interface RootNavigator extends RootStack {}
}
