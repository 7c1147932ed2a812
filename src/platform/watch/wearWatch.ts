import { wearLinkModule } from '../../../modules/wear-link';
import { WORKOUT_URL } from '../../services/liveActivity';
import type { Watch } from '../../services/watch';

export const wearWatch: Watch = {
  async getAvailability() {
    try {
      if (await wearLinkModule.isAppInstalled()) return 'ready';
      return (await wearLinkModule.isWatchConnected()) ? 'notInstalled' : 'unpaired';
    } catch {
      // The Data Layer rejects every call on a phone without a watch companion app.
      return 'unpaired';
    }
  },

  openApp: () => wearLinkModule.openUrl(WORKOUT_URL),

  sendState: (state) => wearLinkModule.sendState(JSON.stringify(state)),

  onHeartRate(listener) {
    const subscription = wearLinkModule.addListener('onHeartRate', ({ json }) => listener(JSON.parse(json)));
    return () => subscription.remove();
  },
};
