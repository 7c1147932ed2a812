import fc from 'fast-check';

import { createAthleteFrames } from '../../../dev/athlete/SyntheticAthlete';
import { LANDMARK_INDEX } from '../pose/landmarks';
import { createOverlay, projectLandmark } from './createOverlay';
import { measureDistance } from './overlayGeometry';

const PREVIEW = { width: 400, height: 800, imageWidth: 360, imageHeight: 640, isMirrored: false };
const [{ pose }] = createAthleteFrames({ exerciseId: 'squat', steps: [{ type: 'rest', seconds: 0.1 }] });

function projectJoint(name, side) {
  return projectLandmark(pose.landmarks[LANDMARK_INDEX[name][side]], PREVIEW);
}

function sampleLine([start, end]) {
  return Array.from({ length: 51 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / 50,
    y: start.y + ((end.y - start.y) * index) / 50,
  }));
}

test.each([
  ['cropped at the sides', PREVIEW, { x: 87.5, y: 200 }],
  ['mirrored', { ...PREVIEW, isMirrored: true }, { x: 312.5, y: 200 }],
  [
    'in landscape',
    { ...PREVIEW, width: 800, height: 400, imageWidth: 640, imageHeight: 360 },
    { x: 200, y: 87.5 },
  ],
])('projects a landmark onto a preview that is %s', (_, preview, expectedPoint) => {
  expect(projectLandmark({ x: 0.25, y: 0.25, visibility: 1 }, preview)).toMatchObject(expectedPoint);
});

test('draws nothing on the face, wherever the arm is', () => {
  const nose = projectLandmark(pose.landmarks[0], PREVIEW);
  const faceRadius = measureDistance(nose, projectJoint('ear', 'left'));
  const landmarkNearFace = fc.record({
    x: fc.integer({ min: 30, max: 70 }).map((percent) => percent / 100),
    y: fc.integer({ min: 0, max: 30 }).map((percent) => percent / 100),
    visibility: fc.constant(1),
  });
  const marks = { angle: { joint: 'elbow', side: 'left' }, fault: { landmark: 'wrist' } };

  fc.assert(
    fc.property(landmarkNearFace, landmarkNearFace, (elbow, wrist) => {
      const landmarks = pose.landmarks
        .with(LANDMARK_INDEX.elbow.left, elbow)
        .with(LANDMARK_INDEX.wrist.left, wrist);
      const { bones, joints, angleArc, faultRings } = createOverlay(landmarks, PREVIEW, marks);
      const points = [...bones, ...joints, ...angleArc, ...faultRings].flatMap(sampleLine);
      return points.every((point) => measureDistance(point, nose) > faceRadius);
    }),
  );
});

test('draws nothing where a descending face is 60 ms after the frame', () => {
  const dropPerFrame = pose.landmarks[LANDMARK_INDEX.shoulder.left].y - pose.landmarks[0].y;
  const landmarks = pose.landmarks.map((landmark) => ({ ...landmark, y: landmark.y - dropPerFrame }));
  const nextNose = projectLandmark({ ...pose.landmarks[0], y: pose.landmarks[0].y + dropPerFrame }, PREVIEW);

  const { bones } = createOverlay(pose.landmarks, PREVIEW, {}, { landmarks, ageMs: 60 });

  const distances = bones.flatMap(sampleLine).map((point) => measureDistance(point, nextNose));
  expect(Math.min(...distances)).toBeGreaterThan(30);
});

test('rings only the side that a fault names', () => {
  const { faultRings } = createOverlay(pose.landmarks, PREVIEW, {
    fault: { landmark: 'knee', side: 'left' },
  });

  const distances = faultRings
    .flat()
    .map((point) => Math.round(measureDistance(point, projectJoint('knee', 'left'))));
  expect(new Set(distances).size).toBe(1);
});

test('puts the angle label above a horizontal body, also in a portrait preview', () => {
  const [plankFrame] = createAthleteFrames({
    exerciseId: 'plank',
    orientation: 'portrait',
    steps: [{ type: 'hold', seconds: 0.1 }],
  });

  const overlay = createOverlay(plankFrame.pose.landmarks, PREVIEW, {
    angle: { joint: 'hip', side: 'left' },
  });

  expect(overlay.angleLabelCenter.y).toBeLessThan(Math.min(...overlay.joints.map(([{ y }]) => y)));
});

test('omits the angle of a joint that is not visible', () => {
  const landmarks = pose.landmarks.with(LANDMARK_INDEX.knee.left, { x: 0.5, y: 0.7, visibility: 0.2 });

  const overlay = createOverlay(landmarks, PREVIEW, { angle: { joint: 'knee', side: 'left' } });

  expect(overlay).toMatchObject({ angleArc: [], angleLabelCenter: null });
});
