import { EndDetector } from './EndDetector';

test('waits for a rep that begins just as the timeout is reached', () => {
  const detector = new EndDetector();
  detector.advanceTime({ isActive: false, rangeProgress: 0 }, true, 3900);

  const events = detector.advanceTime({ isActive: false, rangeProgress: 0.2 }, true, 200);

  expect(events).toEqual([]);
});
