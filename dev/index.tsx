import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { DevPanel } from './panel/DevPanel';

/** Each module fails on the other's platform, so only one is evaluated. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./createBrowserServices')).createBrowserServices();
  return (await import('./createPhoneServices')).createPhoneServices();
}

const pendingServices = loadServices();

function DevApp(): ReactElement {
  return (
    <App services={use(pendingServices)}>
      <DevPanel />
    </App>
  );
}

registerRootComponent(DevApp);
