import { getExercise, type ExerciseId } from '../../domain/exercises/catalogue';
import { useHistoryStore } from '../../store/historyStore';
import { useProGate } from '../pro/useProGate';

const RECENT_SESSION_COUNT = 10;
const COMMON_EXERCISE_IDS: ExerciseId[] = [
  'squat',
  'push-up',
  'lunge',
  'dumbbell-row',
  'biceps-curl',
  'plank',
];

/** Returns six exercises that the user has access to: the most recent ones, then common ones. */
export function useSuggestedExercises(): ExerciseId[] {
  const { isPro } = useProGate();
  const recentIds = useHistoryStore((history) => history.sessions)
    .slice(-RECENT_SESSION_COUNT)
    .reverse()
    .flatMap((session) => session.sets.map((set) => set.exerciseId));
  return [...new Set([...recentIds, ...COMMON_EXERCISE_IDS])]
    .filter((exerciseId) => isPro || !getExercise(exerciseId).proOnly)
    .slice(0, COMMON_EXERCISE_IDS.length);
}
