import type { IntegrationServices } from '../services/integrationServices';

export function createIntegrationServices(): IntegrationServices {
  return {};
}
