import { MotionDetector, SAMPLE_INTERVAL_MS } from './MotionDetector';

const UPRIGHT = { x: 0, y: -1, z: 0 };
const STILL_SECOND = Array(20).fill(UPRIGHT);
const PICKUP = Array.from({ length: 12 }, (_, index) => ({
  x: 0,
  y: -Math.cos(index * 0.04),
  z: -Math.sin(index * 0.04),
}));

/** Returns `isMoving` after each sample. */
function detectMotion(samples) {
  const detector = new MotionDetector();
  return samples.map((sample, index) => {
    detector.addSample(sample, index * SAMPLE_INTERVAL_MS);
    return detector.isMoving;
  });
}

test('detects a phone that is picked up', () => {
  expect(detectMotion([...STILL_SECOND, ...PICKUP]).at(-1)).toBe(true);
});

test('reports stillness within 1.5 s of the phone being put down', () => {
  expect(detectMotion([...PICKUP, ...Array(30).fill(PICKUP.at(-1))]).at(-1)).toBe(false);
});

test('ignores the jolts of jumping beside the phone', () => {
  const landing = [{ x: 0.2, y: -1.5, z: 0.3 }, { x: -0.1, y: -0.7, z: -0.2 }, ...Array(8).fill(UPRIGHT)];

  expect(detectMotion([...STILL_SECOND, ...landing, ...landing, ...landing])).not.toContain(true);
});
