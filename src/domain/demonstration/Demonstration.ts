import { findFormRule, type ExerciseId } from '../exercises/catalogue';
import type { FaultId } from '../exercises/faults';
import type { FormRule } from '../exercises/types';
import type { Vector3 } from '../pose/types';
import { locateDumbbells } from './locateDumbbells';
import { MOVEMENTS } from './movementCatalogue';
import { mirrorPosture } from './posture';
import { LANDMARK_POINTS, locateBodyPoint } from './readPose';
import { BONE_SIDES, createSkeletonPose, type SkeletonPose } from './skeleton';
import { solvePosture } from './solver/solvePosture';
import { calculateDuration, createTimeline, type Timeline } from './timeline';
import type { CameraAngle, DemonstrationFrame, DumbbellGrip, Keyframe, Movement, Prop } from './types';

/** Scales one rep until its duration is halfway between the tolerance and the limit of `tempoRule`. */
function applyTempoMistake(keyframes: Keyframe[], tempoRule: FormRule): Keyframe[] {
  const scale = (tempoRule.tolerance + tempoRule.limit) / 2 / calculateDuration(keyframes);
  return keyframes.map(({ pauseSeconds = 0, moveSeconds, ...keyframe }) => ({
    ...keyframe,
    pauseSeconds: pauseSeconds * scale,
    moveSeconds: moveSeconds * scale,
  }));
}

function appendOtherSide(keyframes: Keyframe[]): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map((keyframe) => ({ ...keyframe, posture: mirrorPosture(keyframe.posture) })),
  ];
}

function findPeakIndex(keyframes: Keyframe[], rule?: FormRule): number {
  // This mistake shows between reps.
  if (rule?.faultId === 'incomplete-lockout') return 0;
  const mistakeIndex = rule ? keyframes.findIndex((keyframe) => keyframe.isMistakePeak) : -1;
  return mistakeIndex >= 0 ? mistakeIndex : keyframes.findIndex((keyframe) => keyframe.isPeak);
}

function selectCamera({ camera, mistakeYawDegrees }: Movement, rule?: FormRule): CameraAngle {
  const mistakeYaw = rule && mistakeYawDegrees?.[rule.faultId];
  return { ...camera, yawDegrees: mistakeYaw ?? camera.yawDegrees };
}

/** A mistake whose rule names a side is always shown on the figure's right. */
function locateMarkers(pose: SkeletonPose, rule: FormRule): Vector3[] {
  const sides = rule.namesSide ? (['R'] as const) : BONE_SIDES;
  return sides.map((side) => locateBodyPoint(pose, LANDMARK_POINTS[rule.landmark], side));
}

/** One exercise as a loop. It shows the mistake `faultId` if the exercise has that rule, or else correct form. */
export class Demonstration {
  readonly durationSeconds: number;
  /** The time at which the movement or its mistake is most pronounced. */
  readonly peakSeconds: number;
  /** The time to show in a still image. */
  readonly posterSeconds: number;
  readonly isSupine: boolean;
  /** 2 when the loop has a rep on each side. */
  readonly repsPerLoop: number;
  readonly camera: CameraAngle;
  readonly props: readonly Prop[];
  private readonly dumbbellGrip?: DumbbellGrip;
  private readonly rule?: FormRule;
  private readonly timeline: Timeline;
  private readonly pose = createSkeletonPose();

  constructor(exerciseId: ExerciseId, faultId?: FaultId) {
    const movement = MOVEMENTS[exerciseId];
    this.rule = faultId && findFormRule(exerciseId, faultId);
    let keyframes = movement.createKeyframes(this.rule?.faultId);
    if (this.rule?.metric === 'durationSeconds') keyframes = applyTempoMistake(keyframes, this.rule);
    if (movement.alternatesSides) keyframes = appendOtherSide(keyframes);

    this.timeline = createTimeline(keyframes);
    this.durationSeconds = this.timeline.durationSeconds;
    this.peakSeconds = calculateDuration(keyframes.slice(0, findPeakIndex(keyframes, this.rule)));
    this.posterSeconds = this.rule ? this.peakSeconds : (movement.posterSeconds ?? this.peakSeconds);
    this.isSupine = keyframes[0].posture.pitch <= -90;
    this.repsPerLoop = movement.alternatesSides ? 2 : 1;
    this.camera = selectCamera(movement, this.rule);
    this.props = movement.props ?? [];
    this.dumbbellGrip = movement.dumbbells;
  }

  /** `seconds` wraps around the loop. The next call overwrites the returned `pose`. */
  solveFrame(seconds: number): DemonstrationFrame {
    const { durationSeconds, dumbbellGrip, pose, rule, timeline } = this;
    const loopSeconds = seconds - Math.floor(seconds / durationSeconds) * durationSeconds;
    solvePosture(timeline.getPosture(loopSeconds), pose);
    return {
      pose,
      effort: timeline.getEffort(loopSeconds),
      dumbbells: dumbbellGrip ? locateDumbbells(pose, dumbbellGrip) : [],
      markers: rule ? locateMarkers(pose, rule) : [],
    };
  }
}
