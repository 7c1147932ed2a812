export type IntegrationFakes = object;

export function createIntegrationFakes(): IntegrationFakes {
  return {};
}
