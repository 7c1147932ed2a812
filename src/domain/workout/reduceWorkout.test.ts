import { createSetRecord } from '../../../test/createSession';
import { createWorkoutSession } from './createWorkoutSession';
import { resolvePlanStart } from './openWorkout';
import { reduceWorkout } from './reduceWorkout';
import { createWorkout, getCurrentSet, listRecords } from './workout';

const SQUAT = { exerciseId: 'squat', targetReps: 10, restSec: 90 };
const PUSH_UP = { exerciseId: 'push-up', targetReps: 10, restSec: 90 };
const PLAN = { items: [SQUAT, PUSH_UP], program: { programId: 'first-steps', dayIndex: 0 } };
const FREE_PLAN = { items: [] };

const logSet = (reps = 10) => ({ type: 'log-manual-set', record: createSetRecord({ reps }) });
const finishCameraSet = (reps = 10, durationMs = 0) => ({
  type: 'finish-camera-set',
  record: createSetRecord({ reps }),
  reps: [],
  durationMs,
});

/** A step is an action, the type of an action, or a number of seconds that pass. */
function runWorkout(steps, plan = PLAN) {
  let nowMs = 0;
  let workout = createWorkout(plan, 'workout-1', nowMs);
  for (const step of steps) {
    if (typeof step === 'number') nowMs += step * 1000;
    else workout = reduceWorkout(workout, typeof step === 'string' ? { type: step } : step, nowMs);
  }
  return workout;
}

function finishWorkout(steps) {
  return createWorkoutSession(runWorkout([...steps, 'finish']), { deviceId: 'device-a', bodyWeightKg: 72 });
}

describe('sets', () => {
  test('starts the rest when the reviewed set is accepted', () => {
    const workout = runWorkout([finishCameraSet(), 10, 'accept-set']);

    expect(workout).toMatchObject({ setIndex: 1, phase: { name: 'rest', endsAtMs: 100_000 } });
  });

  test('completes without a rest after the last set', () => {
    expect(runWorkout([logSet(), 'end-rest', logSet()]).phase.name).toBe('complete');
  });

  test.each(['accept-set', 'discard-set'])('advances by one set for a double %s', (type) => {
    const workout = runWorkout([finishCameraSet(), type, type], { items: [SQUAT, SQUAT, SQUAT] });

    expect(workout.setIndex).toBe(1);
  });

  test('returns to the same set without its record on redo', () => {
    const workout = runWorkout([finishCameraSet(), 'redo-set']);

    expect(getCurrentSet(workout)).toMatchObject({ exerciseId: 'squat', record: null });
  });

  test('drops a discarded set', () => {
    expect(listRecords(runWorkout([finishCameraSet(), 'discard-set']))).toEqual([]);
  });

  test('makes the finished exercise the next one when a set is added during the rest', () => {
    expect(getCurrentSet(runWorkout([logSet(), 'add-set'])).exerciseId).toBe('squat');
  });

  test('adds no set beyond 200', () => {
    expect(runWorkout(['add-set'], { items: Array(200).fill(SQUAT) }).sets).toHaveLength(200);
  });

  test('offers the same exercise again in a free workout', () => {
    const workout = runWorkout([{ type: 'select-exercise', exerciseId: 'squat' }, logSet()], FREE_PLAN);

    expect(getCurrentSet(workout)).toMatchObject({ exerciseId: 'squat', record: null });
  });

  test('keeps the set in review when another camera set starts', () => {
    const startSet = { type: 'start-camera-set', exerciseId: 'squat' };

    expect(listRecords(runWorkout([startSet, finishCameraSet(), startSet], FREE_PLAN))).toHaveLength(1);
  });
});

describe('rest', () => {
  test('ends later by the length of a pause', () => {
    expect(runWorkout([logSet(), 10, 'pause', 300, 'resume']).phase.endsAtMs).toBe(390_000);
  });

  test('ends later when extended', () => {
    expect(runWorkout([logSet(), { type: 'adjust-rest', seconds: 15 }]).phase.endsAtMs).toBe(105_000);
  });

  test('ends at once when shortened by more than what is left', () => {
    expect(runWorkout([logSet(), 80, { type: 'adjust-rest', seconds: -15 }]).phase.name).toBe('set');
  });
});

describe('session', () => {
  test('is null without a counted set', () => {
    expect(finishWorkout([finishCameraSet(0)])).toBeNull();
  });

  test('counts a skipped set as 0 completion', () => {
    expect(finishWorkout([logSet(5), 'skip-set']).program.completion).toBe(0.25);
  });

  test('gives no completion for reps over the target or for added sets', () => {
    const session = finishWorkout([logSet(20), 'add-set', 'end-rest', logSet()]);

    expect(session.program.completion).toBe(0.5);
  });

  test('includes rests in the duration, and excludes pauses', () => {
    expect(finishWorkout([30, logSet(), 20, 'pause', 120, 'resume', 10]).durationSeconds).toBe(60);
  });

  test('excludes a gap over 10 minutes from the duration', () => {
    expect(finishWorkout([30, logSet(), 601]).durationSeconds).toBe(30);
  });

  test('includes a camera set that itself lasts over 10 minutes', () => {
    expect(finishWorkout([700, finishCameraSet(200, 690_000)]).durationSeconds).toBe(690);
  });

  test('estimates calories as MET × kg × hours', () => {
    expect(finishWorkout([600, logSet()]).calories).toBeCloseTo((5 * 72) / 6);
  });
});

describe('resolvePlanStart', () => {
  test('replaces an open workout without a finished set', () => {
    expect(resolvePlanStart(runWorkout([]), FREE_PLAN)).toBe('start');
  });

  test('resumes the same program day', () => {
    expect(resolvePlanStart(runWorkout([logSet()]), PLAN)).toBe('resume');
  });

  test('reports a conflict for a different plan', () => {
    expect(resolvePlanStart(runWorkout([logSet()]), FREE_PLAN)).toBe('conflict');
  });
});
