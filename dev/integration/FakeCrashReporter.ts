import { createStore } from 'zustand';

import { scrubError } from '../../src/domain/integrations/scrubError';
import type { CrashReporter, ErrorSource } from '../../src/services/crashReporter';

interface FakeCrashState {
  isEnabled: boolean;
  reports: { source: ErrorSource; message: string }[];
}

export class FakeCrashReporter implements CrashReporter {
  isAvailable = true;
  readonly stateStore = createStore<FakeCrashState>(() => ({ isEnabled: true, reports: [] }));

  isEnabled(): boolean {
    return this.stateStore.getState().isEnabled;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.stateStore.setState({ isEnabled });
  }

  reportError(error: unknown, source: ErrorSource): void {
    if (!this.isEnabled()) return;
    const report = { source, message: scrubError(error).message };
    this.stateStore.setState(({ reports }) => ({ reports: [...reports, report] }));
  }
}
