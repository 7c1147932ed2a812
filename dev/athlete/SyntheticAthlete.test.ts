import { LANDMARK_COUNT, LANDMARK_INDEX } from '../../src/domain/pose/landmarks';
import { classifyCameraView } from '../../src/domain/tracking/bodyFrame';
import { trackSet } from '../../test/trackSet';
import { createAthleteFrames, SyntheticAthlete } from './SyntheticAthlete';

const REST = { type: 'rest', seconds: 1 };
const { elbow, heel, shoulder, toe } = LANDMARK_INDEX;

function createRestFrame(options) {
  return new SyntheticAthlete({ exerciseId: 'squat', steps: [REST], ...options }).getFrame(0);
}

test("reports BlazePose's 33 landmarks", () => {
  expect(createRestFrame().pose.landmarks).toHaveLength(LANDMARK_COUNT);
});

test.each(['front', 'oblique', 'side'])('the tracker recognizes the %s view', (view) => {
  expect(classifyCameraView(createRestFrame({ view }).pose.worldLandmarks)).toBe(view);
});

test.each([false, true])(
  "from the front, the left shoulder is on the image's right (isMirrored: %s)",
  (isMirrored) => {
    const { landmarks } = createRestFrame({ view: 'front', isMirrored }).pose;

    expect(landmarks[shoulder.left].x).toBeGreaterThan(landmarks[shoulder.right].x);
  },
);

test('a mirrored athlete faces the other way', () => {
  const directions = [false, true].map((isMirrored) => {
    const { landmarks } = createRestFrame({ view: 'side', isMirrored }).pose;
    return Math.sign(landmarks[toe.left].x - landmarks[heel.left].x);
  });

  expect(directions).toEqual([-1, 1]);
});

test('from the side, the far elbow has low visibility', () => {
  const { landmarks } = createRestFrame({ view: 'side' }).pose;

  expect(landmarks[elbow.left].visibility).toBeGreaterThan(0.9);
  expect(landmarks[elbow.right].visibility).toBeLessThan(0.5);
});

test("defaults to the exercise's recommended orientation", () => {
  const { imageWidth, imageHeight } = createRestFrame({ exerciseId: 'push-up' });

  expect(imageWidth).toBeGreaterThan(imageHeight);
});

test.each(['portrait', 'landscape'])('a whole burpee stays inside a %s image', (orientation) => {
  const frames = createAthleteFrames({
    exerciseId: 'burpee',
    steps: [{ type: 'reps', repCount: 1 }],
    orientation,
  });

  const coordinates = frames.flatMap(({ pose }) => pose.landmarks.flatMap(({ x, y }) => [x, y]));

  expect(coordinates.every((value) => value > 0 && value < 1)).toBe(true);
});

test('reports no pose while out of view', () => {
  const frames = createAthleteFrames({
    exerciseId: 'squat',
    steps: [REST, { type: 'out-of-view', seconds: 1 }, REST],
  });

  expect([15, 45, 75].map((index) => frames[index].pose !== null)).toEqual([true, false, true]);
});

test('a break stops the hold timer', () => {
  const steps = [
    { type: 'hold', seconds: 3 },
    { type: 'break', seconds: 3 },
  ];

  const { holdSeconds } = trackSet('plank', createAthleteFrames({ exerciseId: 'plank', steps }));

  expect(holdSeconds).toBeCloseTo(3, 0);
});

test('keeps the last pose after the last step', () => {
  const athlete = new SyntheticAthlete({ exerciseId: 'squat', steps: [{ type: 'reps', repCount: 1 }] });

  expect(athlete.getFrame(athlete.frameCount + 50).pose).toEqual(athlete.getFrame(0).pose);
});
