import fc from 'fast-check';

import { createLoopCurve } from './curve';

test('passes through each knot', () => {
  const curve = createLoopCurve([0, 1, 3, 4], [0, 2, 7, 0]);

  expect([0, 1, 3, 4].map(curve)).toEqual([0, 2, 7, 0]);
});

test('stays between the two nearest knots', () => {
  const knots = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(knots, fc.double({ min: 0.2, max: 2, noNaN: true }), (values, time) => {
      const value = createLoopCurve([0, 0.2, 2, 2.5, 4], [...values, values[0]])(time);

      expect(value).toBeGreaterThan(Math.min(values[1], values[2]) - 1e-9);
      expect(value).toBeLessThan(Math.max(values[1], values[2]) + 1e-9);
    }),
  );
});

test('does not slow down at a knot halfway through a move', () => {
  const direct = createLoopCurve([0, 2, 4], [0, 10, 0]);
  const throughMiddle = createLoopCurve([0, 1, 2, 4], [0, 5, 10, 0]);

  expect(throughMiddle(0.8)).toBeCloseTo(direct(0.8));
});

test('interpolates nested numbers and keeps other values', () => {
  const start = { space: 'world', point: [0, 4] };

  const curve = createLoopCurve([0, 1, 2], [start, { space: 'world', point: [2, 4] }, start]);

  expect(curve(0.5)).toEqual({ space: 'world', point: [1, 4] });
});

test('rejects values of different shapes', () => {
  expect(() => createLoopCurve([0, 1, 2], [{ x: 0 }, { x: 1, y: 1 }, { x: 0 }])).toThrow(
    'values must be equal, all numbers or all objects',
  );
});
