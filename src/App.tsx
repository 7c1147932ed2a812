import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from './components/account/AccountProvider';
import { AppEffects } from './components/AppEffects';
import { AppNotices } from './components/common/AppNotices';
import { CrashMessage } from './components/common/CrashMessage';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { initializeI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { applyLayoutDirection, consumeRestoredRoute, type RestoredRouteName } from './store/directionReload';
import './store/persistedStores';
import { hydrateStores } from './store/persistence/hydration';
import { loadFonts } from './theme/loadFonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above the app's screens. */
  children?: ReactNode;
}

interface Launch {
  restoredRouteName: RestoredRouteName | null;
}

/** Resolves to null if the app has to reload before it can be shown. */
async function prepareLaunch({ storage, layoutDirection }: Services): Promise<Launch | null> {
  // A font that fails to load leaves the system font in use, which must not block launch.
  await Promise.allSettled([hydrateStores(storage).then(initializeI18n), loadFonts()]);
  const restoredRouteName = consumeRestoredRoute();
  // A launch that follows a reload never reloads, even if the direction is still wrong.
  const isReloading = restoredRouteName === null && (await applyLayoutDirection(layoutDirection, 'Tabs'));
  return isReloading ? null : { restoredRouteName };
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    void prepareLaunch(services).then((preparedLaunch) => {
      if (!preparedLaunch) return;
      setLaunch(preparedLaunch);
      SplashScreen.hide();
    });
  }, [services]);

  if (!launch) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary renderFallback={(retryRender) => <CrashMessage onRetry={retryRender} />}>
            <AccountProvider>
              <AppEffects />
              <RootNavigator restoredRouteName={launch.restoredRouteName} />
            </AccountProvider>
          </ErrorBoundary>
          <AppNotices />
          {children}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
