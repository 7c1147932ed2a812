import { createAccountFakes, type AccountFakes } from './createAccountFakes';

export function createBrowserAccountServices(): AccountFakes {
  return createAccountFakes();
}
