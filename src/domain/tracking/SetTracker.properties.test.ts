import fc from 'fast-check';

import {
  addNoise,
  mirrorFrames,
  moveInImage,
  resampleFrames,
  tiltCamera,
} from '../../../test/poseTransforms';
import { createRepFrames, trackSet } from '../../../test/trackSet';
import { EXERCISES } from '../exercises/catalogue';

const REP_COUNT = 4;
const RUN_OPTIONS = { seed: 2027, numRuns: 40 };

const exerciseIds = fc.constantFrom(...EXERCISES.filter(({ mode }) => mode === 'reps').map(({ id }) => id));
const createPercentages = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
const seeds = fc.integer({ min: 1, max: 1_000_000 });

test.each([
  [
    'position',
    fc.record({ offsetX: createPercentages(-20, 20), offsetY: createPercentages(-10, 10) }),
    moveInImage,
  ],
  ['scale', fc.record({ scale: createPercentages(50, 120) }), moveInImage],
  ['mirroring', fc.constant(null), mirrorFrames],
  ['frame rate', fc.integer({ min: 8, max: 60 }), resampleFrames],
  ['phone tilt', fc.integer({ min: -30, max: 30 }), tiltCamera],
  ['2 cm of noise', seeds, (frames, seed) => addNoise(frames, 0.02, seed)],
])('the count does not change with %s', (_, parameters, transformFrames) => {
  fc.assert(
    fc.property(exerciseIds, parameters, (exerciseId, parameter) => {
      const frames = transformFrames(createRepFrames(exerciseId, REP_COUNT), parameter);

      expect(trackSet(exerciseId, frames).repCount).toBe(REP_COUNT);
    }),
    RUN_OPTIONS,
  );
});

test('every score is within 0 to 100 for faulty reps with heavy noise', () => {
  const faults = fc.constantFrom(
    ...EXERCISES.flatMap(({ id, formRules }) => formRules.map(({ faultId }) => [id, faultId])),
  );

  fc.assert(
    fc.property(faults, seeds, ([exerciseId, faultId], seed) => {
      const { formScore, reps } = trackSet(
        exerciseId,
        addNoise(createRepFrames(exerciseId, 2, { faultId }), 0.1, seed),
      );

      const scores = [formScore ?? 0, ...reps.map((rep) => rep.score)];
      expect(scores.filter((score) => !(score >= 0 && score <= 100))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
