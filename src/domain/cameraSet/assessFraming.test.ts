import { createAthleteFrames } from '../../../dev/athlete/SyntheticAthlete';
import { getExercise } from '../exercises/catalogue';
import { assessFraming } from './assessFraming';

function assessAthlete({ exerciseId = 'squat', view, scale = 1, shiftX = 0, shiftY = 0 }) {
  const [frame] = createAthleteFrames({ exerciseId, view, steps: [{ type: 'rest', seconds: 0.1 }] });
  const landmarks = frame.pose.landmarks.map(({ x, y, visibility }) => ({
    x: 0.5 + (x - 0.5) * scale + shiftX,
    y: 0.5 + (y - 0.5) * scale + shiftY,
    visibility,
  }));
  return assessFraming({ ...frame, pose: { ...frame.pose, landmarks } }, getExercise(exerciseId));
}

test.each([
  ['ready', {}],
  ['ready', { view: 'oblique' }],
  ['ready', { exerciseId: 'biceps-curl', shiftY: 0.2 }],
  ['too-close', { scale: 2 }],
  ['too-far', { scale: 0.2 }],
  ['feet-hidden', { shiftY: 0.2 }],
  ['head-hidden', { shiftY: -0.2 }],
  ['off-center', { scale: 0.5, shiftX: 0.4 }],
  ['face-camera', { view: 'side' }],
  ['turn-sideways', { exerciseId: 'push-up', view: 'front' }],
])('returns %s for %j', (expectedStatus, options) => {
  expect(assessAthlete(options)).toBe(expectedStatus);
});

test('returns rotation-locked when gravity points along the image width', () => {
  const [frame] = createAthleteFrames({ exerciseId: 'squat', steps: [{ type: 'rest', seconds: 0.1 }] });

  const status = assessFraming({ ...frame, gravity: { x: 1, y: 0, z: 0 } }, getExercise('squat'));

  expect(status).toBe('rotation-locked');
});
