import { MathUtils, Vector3 } from 'three';

import { BONE_INDEX, getBoneName } from '../../../src/domain/demonstration/skeleton';
import { calculateSum } from '../../../src/domain/math';
import { FINGERS, THUMB } from './fingers';
import {
  FOREARM_FRAME,
  getBoneAxis,
  getJoint,
  mirrorToLeft,
  UPPER_ARM_FRAME,
  type JointName,
} from './joints';

export interface Influence {
  boneIndex: number;
  weight: number;
}

export const MAX_INFLUENCE_COUNT = 4;

const { smoothstep } = MathUtils;
const UP = new Vector3(0, 1, 0);
const DOWN = new Vector3(0, -1, 0);
const FORWARD = new Vector3(0, 0, 1);
const HIP_NORMAL = new Vector3(0.5, -0.86, 0);
const NECK_NORMAL = new Vector3(0, 0.9, 0.43);
const JAW_NORMAL = new Vector3(0, 0.8, 0.6);
const ELBOW_NORMAL = UPPER_ARM_FRAME.axial.clone().add(FOREARM_FRAME.axial).normalize();

/** The bone weights of one left-side point. All weight starts on the pelvis and moves outward. */
class WeightDistribution {
  readonly weights = new Map<JointName, number>([['pelvis', 1]]);

  constructor(readonly point: Vector3) {}

  /** Rises from 0 to 1 across a plane that lies `offset` beyond `joint` along `normal`. */
  calculateShare(joint: JointName, normal: Vector3, halfWidth: number, offset = 0): number {
    return smoothstep(this.point.dot(normal) - getJoint(joint).dot(normal) - offset, -halfWidth, halfWidth);
  }

  getWeight(joint: JointName): number {
    return this.weights.get(joint) ?? 0;
  }

  moveWeight(source: JointName, target: JointName, weight: number): void {
    if (weight === 0) return;
    this.weights.set(source, this.getWeight(source) - weight);
    this.weights.set(target, this.getWeight(target) + weight);
  }

  moveShare(source: JointName, target: JointName, share: number): void {
    this.moveWeight(source, target, this.getWeight(source) * share);
  }

  splitAtJoint(parent: JointName, child: JointName, normal: Vector3, halfWidth: number, offset = 0): void {
    if (this.getWeight(parent) > 0)
      this.moveShare(parent, child, this.calculateShare(child, normal, halfWidth, offset));
  }
}

/** The boundary between arm and torso is narrow below the armpit and wide across the top of the shoulder. */
export function calculateArmShare(point: Vector3): number {
  if (point.y <= 1.2) return point.x > 0.3 ? 1 : 0;
  const shoulderFraction = smoothstep(point.y, 1.3, 1.46);
  const boundaryX = MathUtils.lerp(0.215, 0.21, shoulderFraction);
  const halfWidth = MathUtils.lerp(0.03, 0.075, shoulderFraction);
  return smoothstep(point.x, boundaryX - halfWidth, boundaryX + halfWidth);
}

function distributeOverLeg(distribution: WeightDistribution): void {
  const { x, y, z } = distribution.point;
  const hipHalfWidth = MathUtils.lerp(0.115, 0.07, smoothstep(z, -0.03, 0.08));
  // The centre line of the pelvis follows neither leg.
  const sideShare = Math.max(smoothstep(x, 0, 0.04), 1 - smoothstep(y, 0.82, 0.88));
  const hipShare = distribution.calculateShare('thigh', HIP_NORMAL, hipHalfWidth, 0.005);
  distribution.moveShare('pelvis', 'thigh', hipShare * sideShare);
  distribution.splitAtJoint('thigh', 'shin', DOWN, 0.05);
  distribution.splitAtJoint('shin', 'foot', DOWN, 0.03);
  distribution.splitAtJoint('foot', 'toes', FORWARD, 0.02);
}

function distributeOverTorso(distribution: WeightDistribution): void {
  const { x, y } = distribution.point;
  distribution.splitAtJoint('pelvis', 'lumbar', UP, 0.08);
  distribution.splitAtJoint('lumbar', 'thorax', UP, 0.08);
  distribution.splitAtJoint('thorax', 'chest', UP, 0.08);
  const neckShare = distribution.calculateShare('neck', NECK_NORMAL, 0.04) * (1 - smoothstep(x, 0.085, 0.12));
  distribution.moveShare('chest', 'neck', neckShare);
  distribution.splitAtJoint('neck', 'head', JAW_NORMAL, 0.03, -0.025);
  distribution.moveShare('chest', 'clavicle', smoothstep(x, 0.02, 0.16) * smoothstep(y, 1.33, 1.48));
  distribution.moveShare('clavicle', 'scapula', smoothstep(x, 0.09, 0.2));
}

function distributeOverArm(distribution: WeightDistribution): void {
  distribution.moveShare('pelvis', 'upperArm', calculateArmShare(distribution.point));
  distribution.splitAtJoint('upperArm', 'upperArmTwist', UPPER_ARM_FRAME.axial, 0.12);
  distribution.splitAtJoint('upperArmTwist', 'forearm', ELBOW_NORMAL, 0.035);
  distribution.splitAtJoint('forearm', 'forearmTwist', FOREARM_FRAME.axial, 0.1);
  distribution.splitAtJoint('forearmTwist', 'hand', FOREARM_FRAME.axial, 0.02);
}

function distributeOverFingers(distribution: WeightDistribution): void {
  const handWeight = distribution.getWeight('hand');
  if (handWeight === 0) return;
  const distances = FINGERS.map((finger) => finger.field(distribution.point));
  const affinities = distances.map((distance) => Math.exp(-distance / 0.003));
  FINGERS.forEach((finger, index) => {
    const [proximal, middle, distal] = finger.bones;
    const axis = getBoneAxis(proximal, distal);
    const share =
      finger === THUMB
        ? distribution.calculateShare(proximal, axis, 0.02, 0.01) *
          (1 - smoothstep(distances[index], 0.002, 0.018))
        : distribution.calculateShare(proximal, axis, 0.012);
    distribution.moveWeight(
      'hand',
      proximal,
      (handWeight * share * affinities[index]) / calculateSum(affinities),
    );
    distribution.splitAtJoint(proximal, middle, axis, 0.007);
    distribution.splitAtJoint(middle, distal, axis, 0.006);
  });
}

/** Returns the bones that move `position`, strongest first, with weights that sum to 1. */
export function calculateInfluences(position: Vector3): Influence[] {
  const distribution = new WeightDistribution(mirrorToLeft(position));
  distributeOverArm(distribution);
  distributeOverFingers(distribution);
  distributeOverLeg(distribution);
  distributeOverTorso(distribution);
  const strongest = [...distribution.weights]
    .filter(([, weight]) => weight > 0)
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_INFLUENCE_COUNT);
  const totalWeight = calculateSum(strongest.map(([, weight]) => weight));
  return strongest.map(([joint, weight]) => ({
    boneIndex: BONE_INDEX[getBoneName(joint, position.x < 0 ? 'R' : 'L')],
    weight: weight / totalWeight,
  }));
}
