import { createAthleteFrames } from '../../../dev/athlete/SyntheticAthlete';
import { EXERCISES } from '../exercises/catalogue';
import { SetTracker } from '../tracking/SetTracker';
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

const REST = { type: 'rest', seconds: 0.5 };
const REP_EXERCISES = EXERCISES.filter((exercise) => exercise.mode === 'reps');
const HOLD_EXERCISES = EXERCISES.filter((exercise) => exercise.mode === 'hold');

function trackFrames(exercise, frames) {
  const tracker = new SetTracker(exercise);
  for (const frame of frames) tracker.processFrame(frame);
  return tracker.getResult();
}

function trackSteps(exercise, steps, options = {}) {
  return trackFrames(exercise, createAthleteFrames({ exerciseId: exercise.id, steps, ...options }));
}

function areLookAlikes(firstId, secondId) {
  return LOOK_ALIKE_GROUPS.some((group) => group.includes(firstId) && group.includes(secondId));
}

describe('correct form', () => {
  test.each(REP_EXERCISES)('$id counts every rep of 10 loops and scores 95 or more', (exercise) => {
    const repCount = 10 * new Demonstration(exercise.id).repsPerLoop;

    const result = trackSteps(exercise, [REST, { type: 'reps', repCount }, REST]);

    expect(result).toMatchObject({ repCount, partialRepCount: 0, faultIds: [] });
    expect(result.formScore).toBeGreaterThanOrEqual(95);
  });

  test.each(HOLD_EXERCISES)('$id times a 10-second hold and scores 95 or more', (exercise) => {
    const result = trackSteps(exercise, [{ type: 'hold', seconds: 10 }]);

    expect(result.holdSeconds).toBeCloseTo(10, 0);
    expect(result.formScore).toBeGreaterThanOrEqual(95);
  });
});

describe.each(EXERCISES)('mistakes of $id', (exercise) => {
  test.each(exercise.formRules)('$faultId is the top fault', ({ faultId, views }) => {
    const view = views.includes(exercise.placement.view) ? exercise.placement.view : views[0];
    const step = exercise.mode === 'reps' ? { type: 'reps', repCount: 3 } : { type: 'hold', seconds: 4 };

    const result = trackSteps(exercise, [REST, { ...step, faultId }], { view });

    expect(result.faultIds[0]).toBe(faultId);
  });
});

describe('other exercises', () => {
  test.each(EXERCISES)('$id counts no reps as an exercise that does not look alike', ({ id }) => {
    // Every second frame, 15 a second, keeps the 800 or so replays fast.
    const frames = createAthleteFrames({
      exerciseId: id,
      steps: [REST, { type: 'reps', repCount: 2 }],
    }).filter((_, index) => index % 2 === 0);

    const countedIds = REP_EXERCISES.filter((other) => other.id !== id && !areLookAlikes(id, other.id))
      .filter((other) => trackFrames(other, frames).repCount > 0)
      .map((other) => other.id);

    expect(countedIds).toEqual([]);
  });
});
