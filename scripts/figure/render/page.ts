/** Runs in Chromium and draws the app's own scene. */

import { getPosterProgress } from '../../../src/components/demonstration/playerStore';
import { FigureScene } from '../../../src/components/demonstration/scene/FigureScene';
import {
  CAMERA_OPTIONS,
  frameSpheres,
  getFigureSpheres,
  getMovementSpheres,
  getPropCorners,
} from '../../../src/components/demonstration/scene/framing';
import { parseBodyGeometry } from '../../../src/components/demonstration/scene/parseBodyGeometry';
import { createViewpoint } from '../../../src/components/demonstration/viewpoint';
import type { Demonstration } from '../../../src/domain/demonstration/Demonstration';
import { LANDMARK_POINTS, locateBodyPoint } from '../../../src/domain/demonstration/readPose';
import type { Shot } from './shot';
import {
  PerspectiveCamera,
  WebGLRenderer,
  type Sphere,
} from '../../../src/components/demonstration/scene/threeModule';

/** renderShots.ts defines this when it bundles the page. */
declare const MODEL_DATA_URL: string;

const renderer = new WebGLRenderer({ alpha: true });
const geometryPromise = fetch(MODEL_DATA_URL)
  .then((response) => response.arrayBuffer())
  .then(parseBodyGeometry);

function getFramedSpheres(demonstration: Demonstration, seconds: number, framing: Shot['framing']): Sphere[] {
  const figureSpheres = getFigureSpheres(demonstration, seconds);
  switch (framing) {
    case 'movement':
      return getMovementSpheres(demonstration);
    case 'frame':
      return [...figureSpheres, ...demonstration.props.flatMap(getPropCorners)];
    case 'figure':
      return figureSpheres;
    case 'upper-body': {
      const hip = locateBodyPoint(demonstration.solveFrame(seconds).pose, LANDMARK_POINTS.hip, 'L');
      return figureSpheres.filter((sphere) => sphere.center.y > hip.y);
    }
  }
}

globalThis.drawShot = async (shot) => {
  const scene = new FigureScene({ ...shot, bodyGeometry: await geometryPromise });
  const { demonstration } = scene;
  const progress = shot.progress ?? getPosterProgress(demonstration);
  const spheres = getFramedSpheres(demonstration, progress * demonstration.durationSeconds, shot.framing);
  const { fov, near, far } = CAMERA_OPTIONS;
  const camera = new PerspectiveCamera(fov, shot.width / shot.height, near, far);
  frameSpheres(camera, spheres, { ...createViewpoint(demonstration.camera), ...shot.viewpoint });
  scene.applyProgress(progress);
  renderer.setSize(shot.width, shot.height);
  // The scene is not disposed, so that the next shot reuses its compiled shaders.
  renderer.render(scene.root, camera);
  return renderer.domElement.toDataURL();
};
