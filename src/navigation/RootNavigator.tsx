import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoredRouteName } from '../store/directionReload';
import { useOnboardingStore, useSignInRequestStore } from '../store/onboardingStore';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { OnboardingNavigator } from './OnboardingNavigator';
import { ROUTE_ENTRIES } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';
import { usePendingUrl } from './usePendingUrl';

const Stack = createNativeStackNavigator<RootParams>();

interface RootNavigatorProps {
  /** The screen that was open when the app reloaded to change its layout direction. */
  restoredRouteName?: RestoredRouteName | null;
}

/** An undefined state leaves the first screen to the launch URL. */
function createRestoredState(routeName?: RestoredRouteName | null): InitialState | undefined {
  return routeName && routeName !== 'Tabs' ? { routes: [{ name: 'Tabs' }, { name: routeName }] } : undefined;
}

function openRequestedSignIn(): void {
  if (!useSignInRequestStore.getState().isSignInRequested) return;
  useSignInRequestStore.setState({ isSignInRequested: false });
  navigationRef.navigate('SignIn');
}

export function RootNavigator({ restoredRouteName }: RootNavigatorProps): ReactElement {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const isOnboarding = useOnboardingStore((onboarding) => !onboarding.isFinished);
  const { pendingUrl, clearPendingUrl } = usePendingUrl(isOnboarding);
  const [restoredState, setRestoredState] = useState(() =>
    isOnboarding ? undefined : createRestoredState(restoredRouteName),
  );
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const statusBar = <StatusBar style={isDark ? 'light' : 'dark'} />;

  function finishLaunch(): void {
    clearPendingUrl();
    setRestoredState(undefined);
    openRequestedSignIn();
  }

  // Onboarding has its own container without linking, so that no link can bypass the disclaimer.
  if (isOnboarding)
    return (
      <NavigationContainer key="onboarding" theme={theme} direction={i18n.dir()}>
        {statusBar}
        <OnboardingNavigator />
      </NavigationContainer>
    );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={i18n.dir()}
      linking={{ ...linking, getInitialURL: () => pendingUrl }}
      initialState={restoredState}
      onReady={finishLaunch}
    >
      {statusBar}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTE_ENTRIES.map(([name, { getComponent, options }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
