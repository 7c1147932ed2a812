import type { DeviceServices } from '../services/deviceServices';
import { ongoingNotification } from './liveActivity/ongoingNotification';
import { wearWatch } from './watch/wearWatch';
import { createAndroidWidgets } from './widgets/createAndroidWidgets';

export function createDeviceServices(): DeviceServices {
  return { watch: wearWatch, liveActivity: ongoingNotification, widgets: createAndroidWidgets() };
}
