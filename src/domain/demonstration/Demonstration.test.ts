import { createSampleTimes, DEMONSTRATION_VARIANTS } from '../../../test/demonstrationVariants';
import { EXERCISES } from '../exercises/catalogue';
import { Demonstration } from './Demonstration';
import { LANDMARK_POINTS, locateBodyPoint, measureJointAngle } from './readPose';

function solvePositions(demonstration, seconds) {
  return [...demonstration.solveFrame(seconds).pose.positions];
}

function calculateLargestDifference(first, second) {
  return Math.max(...first.map((value, index) => value - second[index]).map(Math.abs));
}

function solvePeak(exerciseId, faultId) {
  const demonstration = new Demonstration(exerciseId, faultId);
  return demonstration.solveFrame(demonstration.peakSeconds);
}

test.each(DEMONSTRATION_VARIANTS)(
  '$name loops without a jump in position or velocity',
  ({ exerciseId, faultId }) => {
    const demonstration = new Demonstration(exerciseId, faultId);
    const stepSeconds = 0.0005;

    const [before, atSeam, after] = [-stepSeconds, 0, stepSeconds].map((offset) =>
      solvePositions(demonstration, demonstration.durationSeconds + offset),
    );

    const velocitiesBefore = atSeam.map((value, index) => (value - before[index]) / stepSeconds);
    const velocitiesAfter = after.map((value, index) => (value - atSeam[index]) / stepSeconds);
    expect(calculateLargestDifference(velocitiesBefore, velocitiesAfter)).toBeLessThan(0.1);
  },
);

test.each(DEMONSTRATION_VARIANTS.filter(({ faultId }) => faultId))(
  'the peak of $name moves a joint at least 8 cm from correct form',
  ({ exerciseId, faultId }) => {
    const mistake = new Demonstration(exerciseId, faultId);
    const correct = new Demonstration(exerciseId);

    const difference = calculateLargestDifference(
      solvePositions(mistake, mistake.peakSeconds),
      solvePositions(correct, mistake.peakSeconds),
    );

    expect(difference).toBeGreaterThan(0.08);
  },
);

test.each(EXERCISES)('$id shows the equipment that the catalogue names', ({ id, equipment }) => {
  const demonstration = new Demonstration(id);

  const propKind = demonstration.props.find(({ kind }) => kind === 'bench' || kind === 'bar')?.kind ?? 'none';

  expect(demonstration.solveFrame(0).dumbbells.length > 0 ? 'dumbbells' : propKind).toBe(equipment);
});

test.each(EXERCISES.filter(({ mode }) => mode === 'hold'))(
  '$id breathes without leaving its pose',
  ({ id }) => {
    const demonstration = new Demonstration(id);

    const difference = calculateLargestDifference(
      solvePositions(demonstration, 0),
      solvePositions(demonstration, demonstration.durationSeconds / 2),
    );

    expect(difference).toBeGreaterThan(0.005);
    expect(difference).toBeLessThan(0.03);
  },
);

test('effort in a squat peaks on the way up', () => {
  const squat = new Demonstration('squat');

  const [peakSeconds] = createSampleTimes(squat.durationSeconds, 40).sort(
    (a, b) => squat.solveFrame(b).effort - squat.solveFrame(a).effort,
  );

  const [kneeAngle, laterKneeAngle] = [peakSeconds, peakSeconds + 0.1].map((seconds) =>
    measureJointAngle(squat.solveFrame(seconds).pose, 'knee', 'L'),
  );
  expect(laterKneeAngle).toBeGreaterThan(kneeAngle);
});

test('the second lunge of a loop mirrors the first', () => {
  const lunge = new Demonstration('lunge');

  const leftKnee = locateBodyPoint(lunge.solveFrame(1).pose, LANDMARK_POINTS.knee, 'L');
  const rightKnee = locateBodyPoint(
    lunge.solveFrame(1 + lunge.durationSeconds / 2).pose,
    LANDMARK_POINTS.knee,
    'R',
  );

  expect(rightKnee).toEqual({
    x: expect.closeTo(-leftKnee.x),
    y: expect.closeTo(leftKnee.y),
    z: expect.closeTo(leftKnee.z),
  });
});

test('rushing takes under half the time of a correct rep', () => {
  expect(new Demonstration('biceps-curl', 'fast-tempo').durationSeconds).toBeLessThan(
    new Demonstration('biceps-curl').durationSeconds / 2,
  );
});

test("a mistake marks its rule's landmark on both sides", () => {
  const { pose, markers } = solvePeak('squat', 'knee-valgus');

  expect(markers).toEqual(['L', 'R'].map((side) => locateBodyPoint(pose, LANDMARK_POINTS.knee, side)));
});

test('uneven arms marks only the lower elbow', () => {
  const { pose, markers } = solvePeak('shoulder-press', 'asymmetry');

  expect(markers).toHaveLength(1);
  expect(markers[0].y).toBeLessThan(locateBodyPoint(pose, LANDMARK_POINTS.elbow, 'L').y);
});

test('a fault that the exercise has no rule for shows correct form', () => {
  expect(solvePeak('jump-squat', 'stance-too-wide')).toEqual(solvePeak('jump-squat'));
});
