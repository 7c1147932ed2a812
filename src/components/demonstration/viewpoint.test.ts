import { approachViewpoint, createPresetViewpoints, orbitViewpoint, zoomViewpoint } from './viewpoint';

const { front } = createPresetViewpoints(false);

test('an orbit never moves the camera below the floor', () => {
  expect(orbitViewpoint(front, 0, -1000).pitchDegrees).toBe(0);
});

test('a zoom keeps the focal point in place', () => {
  const { zoom, cropX, cropY } = zoomViewpoint(front, 2, 0.25, 0.75);

  expect([cropX + 0.25 / zoom, cropY + 0.75 / zoom]).toEqual([0.25, 0.75]);
});

test('zoom is at most 3', () => {
  expect(zoomViewpoint(front, 10, 0.5, 0.5).zoom).toBe(3);
});

test('zooming out around any focal point restores the whole view', () => {
  const zoomed = zoomViewpoint(front, 3, 1, 1);

  expect(zoomViewpoint(zoomed, 0.1, 0, 0)).toEqual(front);
});

test('the camera turns the shorter way', () => {
  expect(approachViewpoint({ ...front, yawDegrees: 340 }, front, 0.5).yawDegrees).toBe(350);
});

test('the camera returns the target itself on arrival', () => {
  expect(approachViewpoint({ ...front, yawDegrees: 359.9 }, front, 0.5)).toBe(front);
});
