import { createNativeServices } from '../src/platform/createNativeServices';
import type { Services } from '../src/services/types';

export function createPhoneServices(): Services {
  return createNativeServices();
}
