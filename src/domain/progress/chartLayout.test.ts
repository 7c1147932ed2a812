import fc from 'fast-check';

import { addDays } from './calendar';
import { createChartLayout, findNearestIndex } from './chartLayout';

function createPoints(values) {
  return values.map((value, index) => ({ date: addDays('2020-01-01', index), value }));
}

test('centres a single point', () => {
  expect(createChartLayout(createPoints([63.3])).positions[0].x).toBe(0.5);
});

test('spaces points by date', () => {
  const points = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date, value: 1 }));

  expect(createChartLayout(points).positions.map(({ x }) => x)).toEqual([0, 0.1, 1]);
});

test('uses round ticks', () => {
  expect(createChartLayout(createPoints([43.7, 68.2])).ticks).toEqual([40, 50, 60, 70]);
});

test('extends the axis to both sides of a constant series', () => {
  expect(createChartLayout(createPoints([10, 10])).ticks).toEqual([8, 9, 10, 11, 12]);
});

test('ends the axis at upperLimit', () => {
  expect(createChartLayout(createPoints([98]), 100).ticks.at(-1)).toBe(100);
});

test('keeps every point of a series inside the plot', () => {
  const valuesArbitrary = fc.array(
    fc.nat(100_000).map((value) => value / 10),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(valuesArbitrary, (values) =>
      createChartLayout(createPoints(values)).positions.every(
        ({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1,
      ),
    ),
    { seed: 8, examples: [[[0]], [[50, 50]], [Array.from({ length: 1000 }, (_, index) => index)]] },
  );
});

test('finds the point nearest to a touch', () => {
  expect(findNearestIndex([{ x: 0 }, { x: 0.2 }, { x: 1 }], 0.55)).toBe(1);
});
