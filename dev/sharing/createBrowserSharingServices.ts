import { createSharingFakes, type SharingFakes } from './createSharingFakes';

export function createBrowserSharingServices(): SharingFakes {
  return createSharingFakes();
}
