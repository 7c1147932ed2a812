/** Builds Lottie documents. The short property names are those of the Lottie format. */
import type { AnimationObject } from 'lottie-react-native';

const CANVAS_SIZE = 240;
const FRAME_RATE = 60;
const FRAME_COUNT = 140;
const SHAPE_LAYER_TYPE = 4;
const EASE_OUT = { o: { x: 0.15, y: 0.6 }, i: { x: 0.4, y: 1 } };

export type Keyframes<Value> = [frame: number, value: Value][];
type Point = [x: number, y: number];

export interface AnimatedShape {
  /** A geometry, followed by its fill or stroke. */
  shapes: object[];
  /** 0 to 100. */
  opacity: Keyframes<number>;
  /** Relative to the centre of the canvas. */
  position?: Keyframes<Point>;
  scalePercent?: Keyframes<number>;
  rotationDegrees?: Keyframes<number>;
}

function createConstant(value: unknown): object {
  return { a: 0, k: value };
}

function createAnimated<Value>(keyframes: Keyframes<Value>, encodeValue: (value: Value) => number[]): object {
  return { a: 1, k: keyframes.map(([frame, value]) => ({ t: frame, s: encodeValue(value), ...EASE_OUT })) };
}

function createPaint(hexColor: string): object {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
  return { c: createConstant([...channels, 1]), o: createConstant(100) };
}

export function createFill(hexColor: string): object {
  return { ty: 'fl', ...createPaint(hexColor), r: 1 };
}

export function createStroke(hexColor: string, width: number): object {
  return { ty: 'st', ...createPaint(hexColor), w: createConstant(width), lc: 2, lj: 2 };
}

export function createCircle(diameter: number): object {
  return { ty: 'el', p: createConstant([0, 0]), s: createConstant([diameter, diameter]) };
}

export function createPolyline(vertices: Point[], isClosed: boolean): object {
  const tangents = vertices.map(() => [0, 0]);
  return { ty: 'sh', ks: createConstant({ c: isClosed, v: vertices, i: tangents, o: tangents }) };
}

function encodePosition([x, y]: Point): number[] {
  return [CANVAS_SIZE / 2 + x, CANVAS_SIZE / 2 + y, 0];
}

function createLayer(
  { shapes, opacity, position, scalePercent, rotationDegrees }: AnimatedShape,
  index: number,
): object {
  return {
    ty: SHAPE_LAYER_TYPE,
    nm: `layer-${index}`,
    ind: index + 1,
    ip: 0,
    op: FRAME_COUNT,
    st: 0,
    ks: {
      a: createConstant([0, 0, 0]),
      o: createAnimated(opacity, (value) => [value]),
      p: position ? createAnimated(position, encodePosition) : createConstant(encodePosition([0, 0])),
      s: scalePercent
        ? createAnimated(scalePercent, (value) => [value, value, 100])
        : createConstant([100, 100, 100]),
      r: rotationDegrees ? createAnimated(rotationDegrees, (value) => [value]) : createConstant(0),
    },
    shapes,
  };
}

export function createAnimation(name: string, animatedShapes: AnimatedShape[]): AnimationObject {
  return {
    v: '5.7.0',
    nm: name,
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    ddd: 0,
    assets: [],
    layers: animatedShapes.map(createLayer),
  };
}
