import { mirrorFrames, setLandmarkVisibility } from '../../../test/poseTransforms';
import { animateStickFigure, createSquatPose, STANDING } from '../../../test/stickFigure';
import { createRepFrames, trackSet } from '../../../test/trackSet';
import { BODY_SIDES, LANDMARK_INDEX } from '../pose/landmarks';

function trackLeaningSquats(torsoDegreesPerRep) {
  const keyframes = torsoDegreesPerRep.flatMap((torso) => [
    { ...createSquatPose(70), torso },
    STANDING,
    STANDING,
  ]);
  return trackSet('squat', animateStickFigure([STANDING, ...keyframes]));
}

function findLowerArmSide(frames) {
  const [leftY, rightY] = BODY_SIDES.map((side) =>
    Math.min(...frames.map(({ pose }) => pose.worldLandmarks[LANDMARK_INDEX.wrist[side]].y)),
  );
  return leftY > rightY ? 'left' : 'right';
}

test('lowers the score at each step as a fault grows', () => {
  const scores = trackLeaningSquats([40, 58, 63, 68, 73]).reps.map((rep) => rep.score);

  expect(scores).toEqual([...new Set(scores)].sort((a, b) => b - a));
});

test('scores the set as the mean of its reps', () => {
  const { formScore, reps } = trackLeaningSquats([30, 70]);

  expect(Math.abs(formScore - (reps[0].score + reps[1].score) / 2)).toBeLessThanOrEqual(1);
});

test('keeps the range and tempo of each rep', () => {
  expect(trackLeaningSquats([30]).reps).toMatchObject([
    { rangeDegrees: expect.closeTo(110, -1), tempoSeconds: expect.closeTo(2, 0) },
  ]);
});

test('does not repeat a cue within four reps', () => {
  expect(trackLeaningSquats([70, 70, 70, 70]).cues).toHaveLength(1);
});

test('repeats a cue when the fault persists', () => {
  expect(trackLeaningSquats([70, 70, 70, 70, 70]).cues).toHaveLength(2);
});

test('praises a corrected fault once', () => {
  expect(trackLeaningSquats([70, 30, 30]).cues.map((cue) => cue.kind)).toEqual(['fault', 'praise']);
});

test('gives only the more important of two cues', () => {
  const frames = animateStickFigure([STANDING, { ...createSquatPose(112), torso: 80 }, STANDING]);

  expect(trackSet('squat', frames)).toMatchObject({
    faultIds: ['torso-lean', 'insufficient-range'],
    cues: [{ rule: { faultId: 'torso-lean' } }],
  });
});

test('is silent about knee tracking from the side', () => {
  const frames = createRepFrames('squat', 3, { faultId: 'knee-valgus', view: 'side' });

  expect(trackSet('squat', frames)).toMatchObject({ repCount: 3, cues: [] });
});

test('is silent about knee tracking when the ankles are hidden', () => {
  const { left, right } = LANDMARK_INDEX.ankle;
  const frames = setLandmarkVisibility(createRepFrames('squat', 3, { faultId: 'knee-valgus' }), {
    [left]: 0.2,
    [right]: 0.2,
  });

  expect(trackSet('squat', frames)).toMatchObject({ repCount: 3, cues: [] });
});

test.each([false, true])("names the user's own lower arm, isMirrored=%s", (isMirrored) => {
  const unevenPresses = createRepFrames('shoulder-press', 2, { faultId: 'asymmetry' });
  const frames = isMirrored ? mirrorFrames(unevenPresses) : unevenPresses;

  expect(trackSet('shoulder-press', frames).cues[0].side).toBe(findLowerArmSide(frames));
});
