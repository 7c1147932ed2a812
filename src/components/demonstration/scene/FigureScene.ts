import { Demonstration } from '../../../domain/demonstration/Demonstration';
import { getExercise, type ExerciseId } from '../../../domain/exercises/catalogue';
import type { FaultId } from '../../../domain/exercises/faults';
import type { Viewpoint } from '../viewpoint';
import { Body } from './Body';
import { createDumbbell, createPropMeshes } from './equipment';
import { createFloor, type FloorStyle } from './floor';
import { frameSpheres, getMovementSpheres } from './framing';
import { createMarker } from './marker';
import { createCapsuleBuffer, writeCapsules } from './occlusion';
import {
  Box3,
  Group,
  Mesh,
  Vector3,
  type BufferGeometry,
  type PerspectiveCamera,
  type Sphere,
} from './threeModule';

interface FigureSceneOptions {
  bodyGeometry: BufferGeometry;
  exerciseId: ExerciseId;
  faultId?: FaultId;
  floorStyle: FloorStyle;
}

/** Everything that one demonstration draws. It uses no lights, textures or render targets. */
export class FigureScene {
  readonly root = new Group();
  readonly demonstration: Demonstration;
  private readonly capsules = createCapsuleBuffer();
  private readonly dumbbellAxis = new Vector3();
  private readonly markerMidpoint = new Vector3();
  private readonly body: Body;
  private readonly dumbbells: Mesh[];
  private readonly markers: Mesh[];
  private readonly movementSpheres: Sphere[];

  constructor({ bodyGeometry, exerciseId, faultId, floorStyle }: FigureSceneOptions) {
    this.demonstration = new Demonstration(exerciseId, faultId);
    this.movementSpheres = getMovementSpheres(this.demonstration);
    this.body = new Body(bodyGeometry, getExercise(exerciseId), this.capsules);
    const { dumbbells, markers } = this.demonstration.solveFrame(0);
    this.dumbbells = dumbbells.map(() => createDumbbell(this.capsules));
    this.markers = markers.map(() => createMarker(this.markerMidpoint));
    const bounds = new Box3().setFromPoints(this.movementSpheres.map((sphere) => sphere.center));
    this.root.add(
      createFloor(bounds, floorStyle, this.capsules),
      this.body.mesh,
      ...this.demonstration.props.flatMap((prop) => createPropMeshes(prop, this.capsules)),
      ...this.dumbbells,
      ...this.markers,
    );
  }

  /** `progress` is 0 to 1 through the loop. */
  applyProgress(progress: number): void {
    const frame = this.demonstration.solveFrame(progress * this.demonstration.durationSeconds);
    this.body.applyPose(frame.pose, frame.effort);
    writeCapsules(frame.pose, this.capsules);
    this.markerMidpoint.setScalar(0);
    this.markers.forEach((marker, index) => {
      marker.position.copy(frame.markers[index]);
      this.markerMidpoint.addScaledVector(marker.position, 1 / this.markers.length);
    });
    this.dumbbells.forEach((dumbbell, index) => {
      dumbbell.position.copy(frame.dumbbells[index].position);
      dumbbell.quaternion.setFromUnitVectors(
        dumbbell.up,
        this.dumbbellAxis.copy(frame.dumbbells[index].axis),
      );
    });
  }

  aimCamera(camera: PerspectiveCamera, viewpoint: Viewpoint): void {
    frameSpheres(camera, this.movementSpheres, viewpoint);
  }

  /** Releases the GPU resources, except for the body's geometry, which scenes share. */
  dispose(): void {
    for (const child of this.root.children) {
      if (!(child instanceof Mesh)) continue;
      child.material.dispose();
      if (child !== this.body.mesh) child.geometry.dispose();
    }
  }
}
