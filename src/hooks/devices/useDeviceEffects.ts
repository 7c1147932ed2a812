import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { useLiveActivity } from './useLiveActivity';
import { useWatchLink } from './useWatchLink';
import { useWidgets } from './useWidgets';
import { useWorkoutStatus } from './useWorkoutStatus';

/** Keeps the watch, the lock screen and the widgets up to date. */
export function useDeviceEffects(): void {
  const status = useWorkoutStatus();
  const settings = useDeviceSettingsStore();
  useWatchLink(settings.watch ? status : null);
  useLiveActivity(settings.liveActivity ? status : null);
  useWidgets();
}
