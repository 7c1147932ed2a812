import {
  addNoise,
  joinClips,
  mapLandmarks,
  mirrorFrames,
  moveInImage,
  resampleFrames,
  setLandmarkVisibility,
  tiltCamera,
} from '../../../test/poseTransforms';
import { animateStickFigure, createSquatPose, createStickFrame, STANDING } from '../../../test/stickFigure';
import { createRepFrames, trackSet } from '../../../test/trackSet';
import { LANDMARK_INDEX } from '../pose/landmarks';

const { knee } = LANDMARK_INDEX;
const FULL_SQUAT_DEGREES = 70;
const HALF_SQUAT_DEGREES = 122;

function repeatKeyframes(count, ...keyframes) {
  return Array(count).fill(keyframes).flat();
}

function createSquats(repCount, kneeAngleDegrees = FULL_SQUAT_DEGREES) {
  return animateStickFigure([
    STANDING,
    ...repeatKeyframes(repCount, createSquatPose(kneeAngleDegrees), STANDING),
  ]);
}

describe('other movement', () => {
  test('counts only the push-ups between kneeling down and walking to the phone', () => {
    const kneeling = { shin: 90, thigh: 0, torso: 75, upperArm: 180, forearm: 178 };
    const top = { shin: 68, thigh: 68, torso: 68, upperArm: 182, forearm: 178 };
    const bottom = { shin: 83, thigh: 83, torso: 83, upperArm: 278, forearm: 178 };
    const reaching = { ...createSquatPose(140), torso: 60, upperArm: 170, forearm: 80 };
    const set = animateStickFigure([
      STANDING,
      kneeling,
      top,
      ...repeatKeyframes(5, bottom, top),
      kneeling,
      STANDING,
    ]);
    const walk = animateStickFigure([STANDING, STANDING, reaching, STANDING]).flatMap((frame, index) =>
      moveInImage([frame], { scale: 1 + index / 45 }),
    );

    expect(trackSet('push-up', joinClips(set, walk))).toMatchObject({ repCount: 5, partialRepCount: 0 });
  });

  test('counts no push-ups for elbow bends while standing', () => {
    const bentElbows = { ...STANDING, upperArm: 220, forearm: 90 };

    expect(
      trackSet('push-up', animateStickFigure([STANDING, ...repeatKeyframes(5, bentElbows, STANDING)]))
        .repCount,
    ).toBe(0);
  });

  test('reports nothing for 30 s of standing with landmark noise', () => {
    const frames = addNoise(animateStickFigure(repeatKeyframes(31, STANDING)), 0.03);

    expect(trackSet('squat', frames)).toMatchObject({ repCount: 0, events: [], formScore: null });
  });

  test.each([8, 30, 60])('ignores 10 frames of a crouching bystander at %i fps', (frameRate) => {
    const frames = resampleFrames(
      joinClips(createSquats(2), animateStickFigure(repeatKeyframes(4, STANDING)), createSquats(2)),
      frameRate,
    );
    const [bystander] = moveInImage([createStickFrame(createSquatPose(60), 0)], { offsetX: 0.35 });
    for (const frame of frames.slice(5 * frameRate, 5 * frameRate + 10)) frame.pose = bystander.pose;

    expect(trackSet('squat', frames)).toMatchObject({ repCount: 4, partialRepCount: 0 });
  });

  test('ignores a detection that is too small to be the user', () => {
    expect(trackSet('squat', moveInImage(createSquats(3), { scale: 0.1 })).repCount).toBe(0);
  });
});

describe('range', () => {
  test('counts one squat with 8 degrees of jitter once', () => {
    const frames = Array.from({ length: 120 }, (_, index) => {
      const kneeAngleDegrees = 170 - 100 * Math.sin((Math.PI * index) / 120) ** 2 + (index % 2 ? 8 : -8);
      return createStickFrame(createSquatPose(kneeAngleDegrees), index);
    });

    expect(trackSet('squat', frames)).toMatchObject({ repCount: 1, partialRepCount: 0 });
  });

  test('reports 10 half squats as partial reps', () => {
    expect(trackSet('squat', createSquats(10, HALF_SQUAT_DEGREES))).toMatchObject({
      repCount: 0,
      partialRepCount: 10,
    });
  });

  test('reports half squats after full squats as partial reps', () => {
    const frames = joinClips(createSquats(5), createSquats(3, HALF_SQUAT_DEGREES));

    expect(trackSet('squat', frames)).toMatchObject({ repCount: 5, partialRepCount: 3 });
  });

  test('counts presses that start overhead on the return overhead', () => {
    const overhead = { ...STANDING, upperArm: 8, forearm: 2 };
    const lowered = { ...STANDING, upperArm: 125, forearm: 2 };

    expect(
      trackSet('shoulder-press', animateStickFigure([overhead, ...repeatKeyframes(3, lowered, overhead)]))
        .repCount,
    ).toBe(3);
  });

  test('counts seated curls', () => {
    const seated = { ...STANDING, thigh: -90 };

    expect(
      trackSet(
        'biceps-curl',
        animateStickFigure([seated, ...repeatKeyframes(4, { ...seated, forearm: 40 }, seated)]),
      ).repCount,
    ).toBe(4);
  });
});

describe('confidence', () => {
  const hiddenKnees = { [knee.left]: 0.3, [knee.right]: 0.3 };

  test('counts nothing while both knees are under 0.5', () => {
    expect(trackSet('squat', setLandmarkVisibility(createSquats(3), hiddenKnees)).repCount).toBe(0);
  });

  test('prompts the user while both knees are under 0.5', () => {
    expect(trackSet('squat', setLandmarkVisibility(createSquats(3), hiddenKnees)).cues).toEqual([
      { kind: 'out-of-view', target: 'knee' },
    ]);
  });

  test('does not count a rep during which the knees drop under 0.5', () => {
    const frames = createSquats(3);
    frames.splice(84, 12, ...setLandmarkVisibility(frames.slice(84, 96), hiddenKnees));

    expect(trackSet('squat', frames).repCount).toBe(2);
  });

  test('counts on the near side when the far side is at 0.2', () => {
    expect(
      trackSet('squat', setLandmarkVisibility(createSquats(10), { [knee.left]: 0.2, [knee.right]: 0.9 }))
        .repCount,
    ).toBe(10);
  });

  test.each(['biceps-curl', 'shoulder-press', 'lateral-raise', 'front-raise', 'triceps-extension'])(
    'counts %s with the legs out of view',
    (exerciseId) => {
      const frames = mapLandmarks(createRepFrames(exerciseId, 4), (point, index) =>
        index >= knee.left ? { ...point, visibility: 0.05 } : point,
      );

      expect(trackSet(exerciseId, frames).repCount).toBe(4);
    },
  );
});

describe('camera', () => {
  test.each(['biceps-curl', 'shoulder-press', 'lateral-raise', 'front-raise', 'triceps-extension'])(
    'counts %s with only the upper body in view',
    (exerciseId) => {
      const frames = mapLandmarks(createRepFrames(exerciseId, 4), (point, index) =>
        index >= knee.left ? { ...point, visibility: 0 } : point,
      );

      expect(trackSet(exerciseId, frames)).toMatchObject({ repCount: 4, cues: [] });
    },
  );

  test('counts the same when mirrored', () => {
    expect(trackSet('squat', mirrorFrames(createSquats(5))).repCount).toBe(5);
  });

  test.each([8, 15, 60])('counts the same at %i fps', (frameRate) => {
    expect(trackSet('squat', resampleFrames(createSquats(5), frameRate)).repCount).toBe(5);
  });

  test('counts the same with dropped frames', () => {
    const frames = createSquats(5).filter((_, index) => index % 11 > 4);

    expect(trackSet('squat', frames).repCount).toBe(5);
  });

  test.each(['front', 'oblique', 'side'])(
    'counts without a cue from the %s with the phone leaning back 20 degrees',
    (view) => {
      expect(trackSet('squat', tiltCamera(createRepFrames('squat', 5, { view }), 20))).toMatchObject({
        repCount: 5,
        cues: [],
      });
    },
  );

  test('ignores frames with a NaN landmark', () => {
    const frames = createSquats(3);
    frames[30].pose.worldLandmarks[knee.left].x = NaN;

    expect(trackSet('squat', frames).repCount).toBe(3);
  });

  test.each([
    ['repeated', 0],
    ['backward', -500],
  ])('ignores a standing frame with a %s timestamp in mid-rep', (_, offsetMs) => {
    const frames = createSquats(3);
    const expected = trackSet('squat', frames);
    frames.splice(31, 0, { ...frames[0], timestampMs: frames[30].timestampMs + offsetMs });

    expect(trackSet('squat', frames)).toEqual(expected);
  });
});

test('reports every cycle that turns short of where the set began', () => {
  const frames = createRepFrames('glute-bridge', 4, { faultId: 'feet-too-far' });

  expect(trackSet('glute-bridge', frames).reps).toHaveLength(4);
});
