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
import { hydrateStores } from './store/persistence/hydration';
import { loadFonts } from './theme/loadFonts';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above the app's screens. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system font in use, which must not block launch.
    void Promise.allSettled([hydrateStores(services.storage).then(initializeI18n), loadFonts()]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary renderFallback={(retryRender) => <CrashMessage onRetry={retryRender} />}>
            <AccountProvider>
              <AppEffects />
              <RootNavigator />
            </AccountProvider>
          </ErrorBoundary>
          <AppNotices />
          {children}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
