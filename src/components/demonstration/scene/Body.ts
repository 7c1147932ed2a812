import { BONE_COUNT, BONE_SIDES, type SkeletonPose } from '../../../domain/demonstration/skeleton';
import type { Exercise } from '../../../domain/exercises/catalogue';
import { BODY_FRAGMENT_SHADER, BODY_VERTEX_SHADER } from './bodyShaders';
import { calculateHipCorrectiveWeight, calculateShoulderCorrectiveWeight } from './correctiveWeights';
import { FLOATS_PER_BONE, writeDualQuaternions } from './dualQuaternions';
import { getMuscleIndex, MUSCLE_INDEX_COUNT } from './muscleIndices';
import { Mesh, ShaderMaterial, type BufferGeometry } from './threeModule';

const PRIMARY_HIGHLIGHT = 1;
const SECONDARY_HIGHLIGHT = 0.5;

export class Body {
  readonly mesh: Mesh;
  private readonly uniforms = {
    bones: { value: new Float32Array(BONE_COUNT * FLOATS_PER_BONE) },
    highlights: { value: new Float32Array(MUSCLE_INDEX_COUNT) },
    effort: { value: 0 },
    shoulderCorrectiveWeights: { value: [0, 0] },
    hipCorrectiveWeights: { value: [0, 0] },
  };

  constructor(geometry: BufferGeometry, exercise: Exercise, capsules: Float32Array) {
    const highlights = this.uniforms.highlights.value;
    for (const muscleId of exercise.secondaryMuscles)
      highlights[getMuscleIndex(muscleId)] = SECONDARY_HIGHLIGHT;
    for (const muscleId of exercise.primaryMuscles) highlights[getMuscleIndex(muscleId)] = PRIMARY_HIGHLIGHT;
    const material = new ShaderMaterial({
      uniforms: { ...this.uniforms, capsules: { value: capsules } },
      vertexShader: BODY_VERTEX_SHADER,
      fragmentShader: BODY_FRAGMENT_SHADER,
    });
    this.mesh = new Mesh(geometry, material);
    // The geometry's bounds describe the bind pose, not the skinned body.
    this.mesh.frustumCulled = false;
  }

  applyPose(pose: SkeletonPose, effort: number): void {
    writeDualQuaternions(pose, this.uniforms.bones.value);
    this.uniforms.effort.value = effort;
    BONE_SIDES.forEach((side, index) => {
      this.uniforms.shoulderCorrectiveWeights.value[index] = calculateShoulderCorrectiveWeight(pose, side);
      this.uniforms.hipCorrectiveWeights.value[index] = calculateHipCorrectiveWeight(pose, side);
    });
  }
}
