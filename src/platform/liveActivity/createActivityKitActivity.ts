import { createLiveActivity } from 'expo-widgets';

import { WORKOUT_URL, type LiveActivity } from '../../services/liveActivity';
import { THEMES } from '../../theme/themes';
import { renderWorkoutActivity } from './renderWorkoutActivity';

export function createActivityKitActivity(): LiveActivity {
  const factory = createLiveActivity('WorkoutActivity', renderWorkoutActivity);
  // It stays true after the user dismisses the activity, so that the next rep does not bring it back.
  let hasStarted = false;

  return {
    needsNotificationPermission: false,

    async showStatus(status) {
      const props = { status, colors: THEMES.midnight.colors };
      // iOS renders the layout again at the stale date, which ends the rest while the app is suspended.
      const staleDate = status.rest && new Date(status.rest.endsAtMs);
      if (hasStarted) {
        await Promise.all(factory.getInstances().map((activity) => activity.update(props, staleDate)));
      } else {
        factory.start(props, WORKOUT_URL, staleDate);
        hasStarted = true;
      }
    },

    async endActivity() {
      hasStarted = false;
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
