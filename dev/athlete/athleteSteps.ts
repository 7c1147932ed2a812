import { STANDING } from '../../src/domain/demonstration/authoring/postures';
import { Demonstration } from '../../src/domain/demonstration/Demonstration';
import { createSkeletonPose } from '../../src/domain/demonstration/skeleton';
import { solvePosture } from '../../src/domain/demonstration/solver/solvePosture';
import type { ExerciseId } from '../../src/domain/exercises/catalogue';
import type { FaultId } from '../../src/domain/exercises/faults';
import type { Vector3 } from '../../src/domain/pose/types';
import { locateLandmarks } from './locateLandmarks';

export type AthleteStep =
  /** Keeps still in the start pose. For a hold, that is the held pose. */
  | { type: 'rest'; seconds: number }
  /** Each side of an alternating exercise is one rep. */
  | { type: 'reps'; repCount: number; faultId?: FaultId }
  | { type: 'hold'; seconds: number; faultId?: FaultId }
  /** Leaves the exercise and stands upright. */
  | { type: 'break'; seconds: number }
  | { type: 'out-of-view'; seconds: number };

export interface Clip {
  durationSeconds: number;
  /** Returns null while the athlete is out of view. */
  getLandmarks(seconds: number): Vector3[] | null;
}

function locateStandingLandmarks(): Vector3[] {
  const pose = createSkeletonPose();
  solvePosture(STANDING, pose);
  return locateLandmarks(pose);
}

function createStillClip(durationSeconds: number, landmarks: Vector3[] | null): Clip {
  return { durationSeconds, getLandmarks: () => landmarks };
}

export function createClip(exerciseId: ExerciseId, step: AthleteStep): Clip {
  if (step.type === 'out-of-view') return createStillClip(step.seconds, null);
  if (step.type === 'break') return createStillClip(step.seconds, locateStandingLandmarks());
  if (step.type === 'rest') {
    return createStillClip(step.seconds, locateLandmarks(new Demonstration(exerciseId).solveFrame(0).pose));
  }
  const demonstration = new Demonstration(exerciseId, step.faultId);
  const repSeconds = demonstration.durationSeconds / demonstration.repsPerLoop;
  return {
    durationSeconds: step.type === 'reps' ? step.repCount * repSeconds : step.seconds,
    getLandmarks: (seconds) => locateLandmarks(demonstration.solveFrame(seconds).pose),
  };
}
