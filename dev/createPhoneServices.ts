import * as SecureStore from 'expo-secure-store';

import { createNativeServices } from '../src/platform/createNativeServices';
import type { Services } from '../src/services/types';
import { createPhoneTransport } from './account/createPhoneTransport';
import { FakeBilling } from './pro/FakeBilling';

export function createPhoneServices(): Services {
  const services = { ...createNativeServices(), apiTransport: createPhoneTransport() };
  // The stores' sandboxes need products and test accounts, which a new development build does not have.
  if (process.env.EXPO_PUBLIC_DEV_BILLING === 'store') return services;
  return { ...services, billing: new FakeBilling(SecureStore) };
}
