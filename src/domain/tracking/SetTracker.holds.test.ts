import { createAthleteFrames } from '../../../dev/athlete/SyntheticAthlete';
import { animateStickFigure } from '../../../test/stickFigure';
import { createRepFrames, trackSet } from '../../../test/trackSet';

const trackPlank = (...steps) => trackSet('plank', createAthleteFrames({ exerciseId: 'plank', steps }));
const createHold = (seconds, faultId) => ({ type: 'hold', seconds, faultId });
const createDropout = (seconds) => ({ type: 'out-of-view', seconds });

test('bridges a 1 s dropout in a 30 s plank', () => {
  expect(trackPlank(createHold(15), createDropout(1), createHold(14)).holdSeconds).toBeCloseTo(30, 0);
});

test('adds nothing for a 3 s lapse', () => {
  expect(trackPlank(createHold(30), createDropout(3), createHold(10)).holdSeconds).toBeCloseTo(40, 0);
});

test('pauses and resumes the timer around a 3 s lapse', () => {
  const { events } = trackPlank(createHold(3), createDropout(3), createHold(3));

  expect(events.flatMap((event) => event.isRunning ?? [])).toEqual([true, false, true]);
});

test('never shows a smaller time than before', () => {
  const { events } = trackPlank(createHold(3.2), createDropout(3), createHold(3.2));

  expect(events.flatMap((event) => event.holdSeconds ?? [])).toEqual([1, 2, 3, 4, 5, 6]);
});

test('scores a sagging plank while the timer is paused', () => {
  expect(trackPlank(createHold(5, 'hip-sag'))).toMatchObject({ holdSeconds: 0, faultIds: ['hip-sag'] });
});

test('does not time lying face down as a plank', () => {
  const lying = { shin: 90, thigh: 90, torso: 90, upperArm: 268, forearm: 270 };

  expect(trackSet('plank', animateStickFigure(Array(5).fill(lying))).holdSeconds).toBe(0);
});

test('does not time squats as a wall sit', () => {
  expect(trackSet('wall-sit', createRepFrames('squat', 5)).holdSeconds).toBe(0);
});
