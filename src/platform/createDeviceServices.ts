import type { DeviceServices } from '../services/deviceServices';
import { createActivityKitActivity } from './liveActivity/createActivityKitActivity';
import { appleWatch } from './watch/appleWatch';
import { createWidgetKitWidgets } from './widgets/createWidgetKitWidgets';

/** The iOS services. Android has its own file, because each platform's modules fail on import on the other. */
export function createDeviceServices(): DeviceServices {
  return { watch: appleWatch, liveActivity: createActivityKitActivity(), widgets: createWidgetKitWidgets() };
}
