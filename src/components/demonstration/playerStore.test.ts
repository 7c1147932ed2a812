import { advancePlayback, createPlayerStore } from './playerStore';

const LOOP_SECONDS = 2;

function advanceFrom(state, frameSeconds) {
  const store = createPlayerStore('squat', true);
  store.setState({ progress: 0, ...state });
  advancePlayback(store, frameSeconds, LOOP_SECONDS);
  return store.getState().progress;
}

test("a frame advances by its share of the loop's duration", () => {
  expect(advanceFrom({}, 0.08)).toBeCloseTo(0.04, 5);
});

test('half speed advances half as far', () => {
  expect(advanceFrom({ speed: 0.5 }, 0.08)).toBeCloseTo(0.02, 5);
});

test('progress wraps at the end of the loop', () => {
  expect(advanceFrom({ progress: 0.99 }, 0.08)).toBeCloseTo(0.03, 5);
});

test('a paused player does not advance', () => {
  expect(advanceFrom({ isPlaying: false }, 0.08)).toBe(0);
});

test('the first frame after a long pause advances by at most 0.1 s', () => {
  expect(advanceFrom({}, 61)).toBeCloseTo(0.05, 5);
});

test('the front preset of a supine exercise looks down', () => {
  expect(createPlayerStore('glute-bridge', true).getState().presets.front.pitchDegrees).toBeGreaterThan(45);
});
