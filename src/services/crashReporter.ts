import type { ReadProblem } from '../store/persistence/storageStatusStore';

/** Names a non-fatal report. It is a fixed list, so that no user data can be passed in. */
export type ErrorSource =
  'render' | 'reminders' | 'healthAccess' | 'accountStartup' | 'cloudSync' | `storage.${ReadProblem}`;

export interface CrashReporter {
  /** False in a build without Firebase's configuration files. */
  isAvailable: boolean;
  /** The native SDK stores this choice, because it starts before JavaScript does. */
  isEnabled(): boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Sends the type and stack of `error`, without its message. It never throws. */
  reportError(error: unknown, source: ErrorSource): void;
}
