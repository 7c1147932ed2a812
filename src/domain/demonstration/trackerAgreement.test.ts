import { createAthleteFrames } from '../../../dev/athlete/SyntheticAthlete';
import { createRepFrames, REST_STEP, trackSet } from '../../../test/trackSet';
import { EXERCISES } from '../exercises/catalogue';
import { Demonstration } from './Demonstration';

/** Exercises in one group move the counted joint alike, so each may count as the others. */
const LOOK_ALIKE_GROUPS = [
  ['squat', 'sumo-squat', 'jump-squat'],
  ['lunge', 'reverse-lunge', 'split-squat'],
  ['push-up', 'knee-push-up'],
  ['biceps-curl', 'hammer-curl'],
  ['lateral-raise', 'front-raise'],
  ['sit-up', 'crunch'],
];

const REP_EXERCISES = EXERCISES.filter((exercise) => exercise.mode === 'reps');
const HOLD_EXERCISES = EXERCISES.filter((exercise) => exercise.mode === 'hold');

function trackSteps(exercise, steps, options = {}) {
  return trackSet(exercise.id, createAthleteFrames({ exerciseId: exercise.id, steps, ...options }));
}

function areLookAlikes(firstId, secondId) {
  return LOOK_ALIKE_GROUPS.some((group) => group.includes(firstId) && group.includes(secondId));
}

describe('correct form', () => {
  test.each(REP_EXERCISES)('$id counts every rep of 10 loops and scores 95 or more', (exercise) => {
    const repCount = 10 * new Demonstration(exercise.id).repsPerLoop;

    const result = trackSet(exercise.id, createRepFrames(exercise.id, repCount));

    expect(result).toMatchObject({ repCount, partialRepCount: 0, faultIds: [] });
    expect(result.formScore).toBeGreaterThanOrEqual(95);
  });

  test.each(HOLD_EXERCISES)('$id times a 10-second hold and scores 95 or more', (exercise) => {
    const result = trackSteps(exercise, [{ type: 'hold', seconds: 10 }]);

    expect(result.holdSeconds).toBeCloseTo(10, 0);
    expect(result.formScore).toBeGreaterThanOrEqual(95);
  });
});

describe.each(['front', 'oblique', 'side'])('from the %s view', (view) => {
  test.each(REP_EXERCISES)('$id counts correct reps without a fault', (exercise) => {
    const result = trackSet(exercise.id, createRepFrames(exercise.id, 2, { view }));

    expect(result).toMatchObject({ repCount: 2, faultIds: [] });
  });
});

describe.each(EXERCISES)('mistakes of $id', (exercise) => {
  test.each(exercise.formRules)('$faultId is the top fault', ({ faultId, views }) => {
    const view = views.includes(exercise.placement.view) ? exercise.placement.view : views[0];
    const step = exercise.mode === 'reps' ? { type: 'reps', repCount: 3 } : { type: 'hold', seconds: 4 };

    const result = trackSteps(exercise, [REST_STEP, { ...step, faultId }], { view });

    expect(result.faultIds[0]).toBe(faultId);
  });
});

describe('other exercises', () => {
  test.each(EXERCISES)('$id counts no reps as an exercise that does not look alike', ({ id }) => {
    // Every second frame, 15 a second, keeps the 800 or so replays fast.
    const frames = createAthleteFrames({
      exerciseId: id,
      steps: [REST_STEP, { type: 'reps', repCount: 2 }],
    }).filter((_, index) => index % 2 === 0);

    const countedIds = REP_EXERCISES.filter((other) => other.id !== id && !areLookAlikes(id, other.id))
      .filter((other) => trackSet(other.id, frames).repCount > 0)
      .map((other) => other.id);

    expect(countedIds).toEqual([]);
  });
});
