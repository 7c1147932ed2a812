import { startWatchApp, WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Watch } from '../../services/watch';

export const appleWatch: Watch = {
  async getAvailability() {
    if (!(await getIsPaired())) return 'unpaired';
    return (await getIsWatchAppInstalled()) ? 'ready' : 'notInstalled';
  },

  async openApp() {
    if (await getIsWatchAppInstalled())
      await startWatchApp({ activityType: WorkoutActivityType.functionalStrengthTraining });
  },

  async sendState(state) {
    if (!(await getIsWatchAppInstalled())) return;
    // A payload is a property list, which cannot hold null.
    const payload = { json: JSON.stringify(state) };
    // The context outlasts a disconnection, but only a message is delivered at once.
    updateApplicationContext(payload);
    if (await getReachability())
      await new Promise((resolve, reject) => sendMessage(payload, resolve, reject));
  },

  onHeartRate: (listener) =>
    watchEvents.addListener<{ bpm: number; measuredAtMs: number }>('message', (reading) => listener(reading)),
};
