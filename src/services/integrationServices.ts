export type IntegrationServices = object;
