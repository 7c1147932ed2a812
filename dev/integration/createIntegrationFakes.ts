import type { IntegrationServices } from '../../src/services/integrationServices';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeLanguageModel } from './FakeLanguageModel';
import { FakePlatformCloud } from './FakePlatformCloud';
import { FakeTimePicker } from './FakeTimePicker';

export interface IntegrationFakes extends IntegrationServices {
  healthStore: FakeHealthStore;
  platformCloud: FakePlatformCloud;
  languageModel: FakeLanguageModel;
  crashReporter: FakeCrashReporter;
}

export function createIntegrationFakes(): IntegrationFakes {
  return {
    healthStore: new FakeHealthStore(),
    platformCloud: new FakePlatformCloud(),
    languageModel: new FakeLanguageModel(),
    crashReporter: new FakeCrashReporter(),
    TimePicker: FakeTimePicker,
  };
}
