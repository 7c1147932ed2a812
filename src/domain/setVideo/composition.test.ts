import { CANVAS_SIZE, createVideoLayers } from './composition';

const VIDEO = {
  isLandscape: false,
  startMs: 200,
  durationMs: 9000,
  countChanges: [1, 2, 3].map((count) => ({ timeMs: count * 2000, count })),
  finalCount: 3,
  formScore: 90,
};

function listCountLayers(overrides) {
  return createVideoLayers({ ...VIDEO, ...overrides }).filter(({ content }) => content.kind === 'count');
}

test("times each count from the video's first frame", () => {
  expect(listCountLayers().slice(0, 3)).toMatchObject([
    { content: { value: 0 }, startMs: 0, endMs: 1800 },
    { content: { value: 1 }, startMs: 1800, endMs: 3800 },
    { content: { value: 2 }, startMs: 3800, endMs: 5800 },
  ]);
});

test.each([
  [2, [0, 1, 2]],
  [4, [0, 1, 2, 4]],
])('ends on a count corrected to %i', (finalCount, expectedCounts) => {
  expect(listCountLayers({ finalCount }).map(({ content }) => content.value)).toEqual(expectedCounts);
});

test('omits the score of an unscored set', () => {
  const layers = createVideoLayers({ ...VIDEO, formScore: null });

  expect(layers.map(({ content }) => content.kind)).not.toContain('score');
});

test('keeps the layers clear of a landscape recording', () => {
  const halfVideoHeight = (CANVAS_SIZE.width * 9) / 16 / 2;

  const gaps = createVideoLayers({ ...VIDEO, isLandscape: true }).map(
    ({ bounds }) => Math.abs(bounds.y + bounds.height / 2 - CANVAS_SIZE.height / 2) - bounds.height / 2,
  );

  expect(Math.min(...gaps)).toBeGreaterThan(halfVideoHeight);
});
