import fc from 'fast-check';

import { convertRegionPoint } from './region';
import { createInputTensor, sampleRegion } from './sampleRegion';

const WHITE_IMAGE = {
  pixels: new Int32Array(40 * 30).fill(-1),
  bufferWidth: 40,
  bufferHeight: 30,
  pixelsPerRow: 40,
  channelOrder: 'rgba',
  rotationDegrees: 0,
  isMirrored: false,
};

test('samples the part of a region that is inside the image and pads the rest with minValue', () => {
  const coordinate = fc.integer({ min: -20, max: 60 }).map((value) => value + 0.013);
  const regions = fc.record({
    centerX: coordinate,
    centerY: coordinate,
    size: fc.integer({ min: 1, max: 120 }),
    rotationRadians: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
  });

  fc.assert(
    fc.property(regions, (region) => {
      const tensor = createInputTensor(8, -1);
      const expected = Array.from({ length: 64 }, (_, index) => {
        const { x, y } = convertRegionPoint(
          region,
          ((index % 8) + 0.5) / 8,
          (Math.floor(index / 8) + 0.5) / 8,
        );
        return Array(3).fill(x > 0 && x < 40 && y > 0 && y < 30 ? 1 : -1);
      });

      sampleRegion(WHITE_IMAGE, region, tensor);

      expect([...tensor.values]).toEqual(expected.flat());
    }),
    { seed: 1 },
  );
});
