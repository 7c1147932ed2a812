import type { IntegrationServices } from '../services/integrationServices';
import { createCrashReporter } from './integrations/createCrashReporter';
import { SystemTimePicker } from './integrations/SystemTimePicker';
import { healthStore, languageModel, platformCloud } from './integrations/vendorServices';

export function createIntegrationServices(): IntegrationServices {
  return {
    healthStore,
    platformCloud,
    languageModel,
    crashReporter: createCrashReporter(),
    TimePicker: SystemTimePicker,
  };
}
