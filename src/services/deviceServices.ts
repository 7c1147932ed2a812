import type { LiveActivity } from './liveActivity';
import type { Watch } from './watch';
import type { Widgets } from './widgets';

export interface DeviceServices {
  watch: Watch;
  liveActivity: LiveActivity;
  widgets: Widgets;
}
