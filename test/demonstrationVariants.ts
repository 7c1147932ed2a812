import { EXERCISES } from '../src/domain/exercises/catalogue';

/** Correct form and every mistake that changes the posture. A tempo mistake changes only the speed. */
export const DEMONSTRATION_VARIANTS = EXERCISES.flatMap(({ id, formRules }) => [
  { name: id, exerciseId: id, faultId: undefined },
  ...formRules
    .filter((rule) => rule.metric !== 'durationSeconds')
    .map(({ faultId }) => ({ name: `${id} with ${faultId}`, exerciseId: id, faultId })),
]);

/** Returns `count` evenly spaced times in one loop, starting at `startSeconds`. */
export function createSampleTimes(durationSeconds, count, startSeconds = 0) {
  return Array.from({ length: count }, (_, index) => startSeconds + (durationSeconds * index) / count);
}
