import { useProEffects } from '../hooks/pro/useProEffects';
import { useWorkoutEffects } from '../hooks/workout/useWorkoutEffects';

/** Runs the work that continues on every screen. */
export function AppEffects(): null {
  useProEffects();
  useWorkoutEffects();
  return null;
}
