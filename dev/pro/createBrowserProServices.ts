import { createProFakes, type ProFakes } from './createProFakes';

export function createBrowserProServices(): ProFakes {
  return createProFakes();
}
