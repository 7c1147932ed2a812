import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Services } from '../src/services/types';

/** Each module fails on the other's platform, so only one is evaluated. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./createBrowserServices')).createBrowserServices();
  return (await import('./createPhoneServices')).createPhoneServices();
}

async function loadApp(): Promise<ReactElement> {
  // Libraries read I18nManager when they are evaluated, so the browser's stand-in has to set it first.
  const services = await loadServices();
  const { DevApp } = await import('./DevApp');
  return <DevApp services={services} />;
}

const pendingApp = loadApp();

function DevRoot(): ReactElement {
  return use(pendingApp);
}

registerRootComponent(DevRoot);
