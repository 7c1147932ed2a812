import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { HealthStore } from './healthStore';
import type { LanguageModel } from './languageModel';
import type { PlatformCloud } from './platformCloud';

/** Times are HH:mm on the 24-hour clock. */
export interface TimePickerProps {
  time: string;
  onChange(time: string): void;
}

export interface IntegrationServices {
  healthStore: HealthStore;
  platformCloud: PlatformCloud;
  languageModel: LanguageModel;
  crashReporter: CrashReporter;
  TimePicker: ComponentType<TimePickerProps>;
}
