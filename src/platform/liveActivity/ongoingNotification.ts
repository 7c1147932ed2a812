import i18next from 'i18next';

import { workoutNotificationModule } from '../../../modules/workout-notification';
import { WORKOUT_URL, type LiveActivity } from '../../services/liveActivity';
import { THEMES } from '../../theme/themes';

/** A notification outlives its process, so Android removes one that has had no update for this long. */
const TIMEOUT_MS = 60 * 60_000;

export const ongoingNotification: LiveActivity = {
  needsNotificationPermission: true,

  showStatus: ({ title, summary, count, progress, rest }) =>
    workoutNotificationModule.showNotification({
      channelName: i18next.t('workout:open.title'),
      url: WORKOUT_URL,
      color: THEMES.midnight.colors.accent,
      timeoutMs: TIMEOUT_MS,
      title,
      text: summary,
      shortText: count,
      progressPercent: progress === undefined ? null : Math.round(progress * 100),
      countdown: rest ? { title: rest.title, text: rest.subtitle, endsAtMs: rest.endsAtMs } : null,
    }),

  endActivity: () => workoutNotificationModule.cancelNotification(),
};
