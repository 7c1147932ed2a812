import type { Prop } from '../types';

export const BENCH_HEIGHT = 0.44;
const BENCH_PAD_THICKNESS = 0.06;
const MAT_THICKNESS = 0.01;

export const MAT: Prop = {
  kind: 'mat',
  center: { x: 0, y: -MAT_THICKNESS / 2, z: 0 },
  size: { x: 0.8, y: MAT_THICKNESS, z: 2.1 },
};

export function createBench(centerZ: number, sizeX: number, sizeZ: number): Prop {
  return {
    kind: 'bench',
    center: { x: 0, y: BENCH_HEIGHT - BENCH_PAD_THICKNESS / 2, z: centerZ },
    size: { x: sizeX, y: BENCH_PAD_THICKNESS, z: sizeZ },
  };
}
