import Constants from 'expo-constants';

import { getDevServerUrl } from './getDevServerUrl';
import { SelectableTransport } from './SelectableTransport';

export function createPhoneTransport(): SelectableTransport {
  return new SelectableTransport(getDevServerUrl(Constants.expoConfig?.hostUri));
}
