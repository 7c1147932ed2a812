import { createAthleteFrames, FRAME_INTERVAL_MS } from '../../../dev/athlete/SyntheticAthlete';
import { getExercise } from '../exercises/catalogue';
import { CameraSetController } from './CameraSetController';

const START_SECONDS = 4;

function createSet({ exerciseId = 'squat', target = 0, view } = {}) {
  const controller = new CameraSetController(getExercise(exerciseId), target);
  const eventTypes = [];
  let timestampMs = 0;

  function performStep(step, frameOverrides = {}) {
    for (const frame of createAthleteFrames({ exerciseId, steps: [step], view })) {
      timestampMs += FRAME_INTERVAL_MS;
      const events = controller.processFrame({ ...frame, timestampMs, ...frameOverrides });
      eventTypes.push(...events.map((event) => event.status ?? event.type));
    }
  }
  return {
    controller,
    eventTypes,
    performStep,
    keepStill: (seconds, frameOverrides) => performStep({ type: 'rest', seconds }, frameOverrides),
    performReps: (repCount, frameOverrides) => performStep({ type: 'reps', repCount }, frameOverrides),
    dropFrames: (seconds) => (timestampMs += seconds * 1000),
  };
}

function createRunningSet(options) {
  const set = createSet(options);
  set.keepStill(START_SECONDS);
  return set;
}

describe('start', () => {
  test('counts down by itself when the user is in view', () => {
    expect(createRunningSet().eventTypes).toEqual(['countdown', 'countdown', 'countdown', 'start']);
  });

  test.each([
    ['no-person', { pose: null }],
    ['phone-moving', { isPhoneMoving: true }],
  ])('waits and reports %s once', (status, frameOverrides) => {
    const set = createSet();

    set.keepStill(20, frameOverrides);

    expect(set.eventTypes).toEqual([status]);
  });

  test('advises the camera view, then starts even if the advice is not followed', () => {
    const set = createSet({ view: 'side' });

    set.keepStill(12);

    expect(set.eventTypes).toEqual(['face-camera', 'countdown', 'countdown', 'countdown', 'start']);
  });

  test('cancels the countdown when the user leaves the view', () => {
    const set = createSet();

    set.keepStill(1);
    set.keepStill(5, { pose: null });

    expect(set.eventTypes.slice(-3)).toEqual(['countdown', 'suspend', 'no-person']);
  });

  test('starts after a manual countdown with nobody in view', () => {
    const set = createSet();

    set.controller.startCountdown();
    set.keepStill(3.2, { pose: null });

    expect(set.eventTypes).toContain('start');
  });

  test('does not count a squat during the countdown', () => {
    const set = createSet();

    set.keepStill(0.8);
    set.performReps(1);
    set.keepStill(2);
    set.performReps(2);

    expect(set.controller.count).toBe(2);
  });
});

describe('pause', () => {
  test('does not count while the phone moves', () => {
    const set = createRunningSet();

    set.performReps(2);
    set.performReps(3, { isPhoneMoving: true });
    set.performReps(1);

    expect(set.controller.count).toBe(3);
  });

  test('keeps its reps through a camera interruption', () => {
    const set = createRunningSet();

    set.performReps(2);
    set.dropFrames(60);
    set.keepStill(START_SECONDS);
    set.performReps(1);

    expect(set.controller.count).toBe(3);
  });

  test('adds no suspended time to a hold', () => {
    const set = createRunningSet({ exerciseId: 'plank' });

    set.keepStill(10);
    set.controller.suspendSet();
    set.keepStill(START_SECONDS + 5);

    expect(set.controller.count).toBe(15);
  });
});

describe('end', () => {
  test('announces the target once and counts on', () => {
    const set = createRunningSet({ target: 2 });

    set.performReps(3);

    expect(set.eventTypes.slice(-4)).toEqual(['rep', 'rep', 'target-reached', 'rep']);
  });

  test.each([
    { target: 2, timeoutSeconds: 4 },
    { target: 5, timeoutSeconds: 12 },
    { target: 0, timeoutSeconds: 12 },
  ])('ends $timeoutSeconds s after 2 reps with target $target', ({ target, timeoutSeconds }) => {
    const set = createRunningSet({ target });
    set.performReps(2);

    while (!set.eventTypes.includes('end') && set.controller.elapsedMs < 60_000) set.keepStill(0.1);

    const idleMs = set.controller.elapsedMs - set.controller.countChanges.at(-1).timeMs;
    expect(idleMs / 1000).toBeCloseTo(timeoutSeconds, 0);
  });

  test('warns before it ends', () => {
    const set = createRunningSet({ target: 1 });

    set.performReps(1);
    set.keepStill(2);

    expect(set.eventTypes.at(-1)).toBe('end-warning');
  });

  test('never ends before the first rep', () => {
    const set = createRunningSet();

    set.keepStill(30);

    expect(set.eventTypes).not.toContain('end');
  });

  test('never ends during a pause at the bottom of a rep', () => {
    const set = createRunningSet({ target: 1 });
    const halfRep = { type: 'reps', repCount: 0.5 };
    const { pose } = createAthleteFrames({ exerciseId: 'squat', steps: [halfRep] }).at(-1);

    set.performReps(1.5);
    set.keepStill(6, { pose });

    expect(set.eventTypes).not.toContain('end');
  });

  test('ends 4 s after the user leaves a hold that met its target', () => {
    const set = createRunningSet({ exerciseId: 'plank', target: 5 });

    set.keepStill(6);
    set.performStep({ type: 'break', seconds: 5 });

    expect(set.eventTypes).toContain('end');
  });
});
