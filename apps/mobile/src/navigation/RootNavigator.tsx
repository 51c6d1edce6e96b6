import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { QueryBoundary, Screen } from '@/components';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { EmailProofPromptScreen, EmailProofScreen } from '@/screens/account/EmailProofScreen';
import { NewPasswordPromptScreen } from '@/screens/account/NewPasswordPromptScreen';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { ChargerScreen } from '@/screens/devices/ChargerScreen';
import { DevicesScreen } from '@/screens/devices/DevicesScreen';
import { LoadScreen } from '@/screens/load/LoadScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { AddChargerScreen, CarFormScreen, LocationFormScreen } from '@/screens/setup/step-screens';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { useGetLocationsQuery } from '@/store/api/locations-api';
import { CacheSubscriptions } from '@/store/CacheSubscriptions';
import { useAppSelector } from '@/store/hooks';
import { useColors } from '@/theme';
import { Stack } from './routes';
import { TabNavigator } from './TabNavigator';

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function RootNavigator() {
  const isSignedIn = useAppSelector(({ auth }) => auth.token !== null);
  const isTokenRejected = useAppSelector(({ auth }) => auth.isTokenRejected);
  if (isSignedIn) return <SignedInNavigator />;
  return (
    <StackContainer initialState={isTokenRejected ? SIGN_IN_STATE : undefined}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackContainer>
  );
}

function SignedInNavigator() {
  const prompts = useAppSelector(({ auth }) => auth.prompts);
  const locationsQuery = useGetLocationsQuery();
  const isInvitedMember = locationsQuery.data?.some(({ role }) => role === 'member');

  function renderScreens() {
    if (prompts.newPassword)
      return <Stack.Screen name="NewPasswordPrompt" component={NewPasswordPromptScreen} />;
    if (prompts.emailProof)
      return <Stack.Screen name="EmailProofPrompt" component={EmailProofPromptScreen} />;
    if (prompts.setup && !isInvitedMember)
      return <Stack.Screen name="Setup" component={SetupScreen} />;
    return (
      <>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* A drag across the chart must not navigate back. */}
        <Stack.Screen
          name="Session"
          component={SessionScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="AddCharger" component={AddChargerScreen} />
        <Stack.Screen name="Charger" component={ChargerScreen} />
        <Stack.Screen name="CarForm" component={CarFormScreen} />
        <Stack.Screen name="LocationForm" component={LocationFormScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Load" component={LoadScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="EmailProof" component={EmailProofScreen} />
      </>
    );
  }

  return (
    <>
      <CacheSubscriptions />
      {locationsQuery.data ? (
        <StackContainer>{renderScreens()}</StackContainer>
      ) : (
        <Screen>
          <QueryBoundary query={locationsQuery}>{() => null}</QueryBoundary>
        </Screen>
      )}
    </>
  );
}

function StackContainer({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  const { scheme, page } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [scheme, page],
  );
  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <DiscardGuard>{screen.children}</DiscardGuard>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
