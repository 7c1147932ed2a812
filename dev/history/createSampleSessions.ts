import { getExercise, type ExerciseId } from '../../src/domain/exercises/catalogue';
import { clampValue } from '../../src/domain/math';
import { convertToEpochDay } from '../../src/domain/progress/calendar';
import { estimateCalories } from '../../src/domain/training/calories';
import type { Session, SetRecord } from '../../src/domain/training/session';
import { createRandom } from '../createRandom';

const SETS_PER_EXERCISE = 3;
const BODY_WEIGHT_KG = 74;
const MANUAL_SESSION_INTERVAL = 9;

const ROUTINES: { name: string; exerciseIds: ExerciseId[] }[] = [
  { name: 'Leg day', exerciseIds: ['squat', 'reverse-lunge', 'glute-bridge', 'wall-sit', 'leg-raise'] },
  {
    name: 'Push day',
    exerciseIds: ['shoulder-press', 'chest-press', 'push-up', 'lateral-raise', 'triceps-dip'],
  },
  { name: 'Full body', exerciseIds: ['dumbbell-row', 'squat', 'push-up', 'biceps-curl', 'plank'] },
  {
    name: 'Core and cardio',
    exerciseIds: ['jumping-jack', 'mountain-climber', 'sit-up', 'high-knees', 'plank'],
  },
];

const START_WEIGHTS_KG: Partial<Record<ExerciseId, number>> = {
  squat: 24,
  'chest-press': 20,
  'dumbbell-row': 14,
  'shoulder-press': 12,
  'biceps-curl': 8,
  'lateral-raise': 4,
};

const NOTES = [
  'Your first sets were your cleanest. Rest a little longer before the last one to keep that range.',
  'A steady tempo from start to finish. Add one rep to each set next time.',
  'You held your form as you tired. Keep the same load and aim for a slower lowering phase.',
];

/** `experience` starts at 0, and reaches about 1 after three months and 4 after ten years. */
function createSampleSet(
  exerciseId: ExerciseId,
  setIndex: number,
  experience: number,
  getRandom: () => number,
): Omit<SetRecord, 'id'> {
  const { mode, category, formRules } = getExercise(exerciseId);
  const startWeightKg = START_WEIGHTS_KG[exerciseId];
  const strength = 1 + 0.45 * experience;
  const effort = 0.92 + 0.2 * getRandom() - 0.07 * setIndex;
  const baseRepCount = startWeightKg ? 10 : (category === 'cardio' ? 22 : 10) * strength;
  // The second rule's fault persists, and the others fade with experience.
  const cues = formRules
    .slice(0, 3)
    .filter((_, index) => getRandom() < (index === 1 ? 0.3 : 0.9 * Math.exp(-(2 + index) * experience ** 2)))
    .map((rule) => rule.faultId);
  const formScore = 86 + 10 * Math.tanh(experience) - 7 * cues.length + 6 * getRandom() - setIndex;
  return {
    exerciseId,
    reps: mode === 'reps' ? Math.round(baseRepCount * effort) : 0,
    seconds: mode === 'hold' ? Math.round(45 * strength * effort) : 0,
    weightKg: startWeightKg ? Math.round(startWeightKg * strength) : null,
    formScore: Math.round(clampValue(formScore, 0, 100)),
    cues,
  };
}

/** Returns one session of 15 sets for each of the ascending `dates`. Equal arguments give equal sessions. */
export function createSampleSessions(dates: readonly string[]): Session[] {
  const getRandom = createRandom(1);
  return dates.map((localDate, index) => {
    const id = `sample-${String(index).padStart(6, '0')}`;
    const routine = ROUTINES[index % ROUTINES.length];
    const isManual = index % MANUAL_SESSION_INTERVAL === MANUAL_SESSION_INTERVAL - 1;
    const experience = Math.log(1 + (convertToEpochDay(localDate) - convertToEpochDay(dates[0])) / 55);
    const sets = routine.exerciseIds.flatMap((exerciseId, exerciseIndex) =>
      Array.from({ length: SETS_PER_EXERCISE }, (_, setIndex) => ({
        id: `${id}-${exerciseIndex}${setIndex}`,
        ...createSampleSet(exerciseId, setIndex, experience, getRandom),
        ...(isManual && { formScore: null, cues: [] }),
      })),
    );
    const durationSeconds = Math.round(1500 + 600 * getRandom());
    const startMs = Date.parse(`${localDate}T06:00:00Z`);
    const endedAt = new Date(startMs + durationSeconds * 1000).toISOString();
    return {
      id,
      startedAt: new Date(startMs).toISOString(),
      endedAt,
      updatedAt: endedAt,
      localDate,
      deviceId: 'sample-device',
      source: isManual ? 'manual' : 'camera',
      durationSeconds,
      calories: estimateCalories(sets, durationSeconds, BODY_WEIGHT_KG),
      routineName: routine.name,
      ...(!isManual && {
        avgHeartRate: Math.round(118 + 24 * getRandom()),
        note: NOTES[index % NOTES.length],
      }),
      sets,
    };
  });
}
