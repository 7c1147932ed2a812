import { createStore } from 'zustand';

import type { DeviceServices } from '../../src/services/deviceServices';
import type { LiveActivity } from '../../src/services/liveActivity';
import type { WidgetDay, Widgets } from '../../src/services/widgets';
import type { WorkoutStatus } from '../../src/services/workoutStatus';
import { FakeWatch } from './FakeWatch';

export class FakeLiveActivity implements LiveActivity {
  needsNotificationPermission = false;
  readonly store = createStore<{ status: WorkoutStatus | null }>(() => ({ status: null }));

  async showStatus(status: WorkoutStatus): Promise<void> {
    this.store.setState({ status });
  }

  async endActivity(): Promise<void> {
    this.store.setState({ status: null });
  }
}

export class FakeWidgets implements Widgets {
  readonly store = createStore<{ days: WidgetDay[] }>(() => ({ days: [] }));

  async setTimeline(days: WidgetDay[]): Promise<void> {
    this.store.setState({ days });
  }
}

export interface DeviceFakes extends DeviceServices {
  watch: FakeWatch;
  liveActivity: FakeLiveActivity;
  widgets: FakeWidgets;
}

export function createDeviceFakes(): DeviceFakes {
  return { watch: new FakeWatch(), liveActivity: new FakeLiveActivity(), widgets: new FakeWidgets() };
}
