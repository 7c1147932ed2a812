import { createIntegrationFakes, type IntegrationFakes } from './createIntegrationFakes';

export function createBrowserIntegrationServices(): IntegrationFakes {
  return createIntegrationFakes();
}
