import type { AnimationObject } from 'lottie-react-native';

import {
  createAnimation,
  createCircle,
  createFill,
  createPolyline,
  createStroke,
  type AnimatedShape,
  type Keyframes,
} from './lottieBuilder';

/** The first frames are empty, so that the screen's transition ends before the burst. */
const START_FRAME = 24;
const CONFETTI_COUNT = 28;
const CONFETTI_COLORS = ['#FBBF24', '#22D3EE', '#FB7185', '#A78BFA', '#34D399'];
const CHEVRON_OFFSETS = [-52, 54, -72, 74, -44, 46];

// prettier-ignore
const RECTANGLE = createPolyline([[-5, -2], [5, -2], [5, 2], [-5, 2]], true);
// prettier-ignore
const CHEVRON = createPolyline([[-7, 4], [0, -4], [7, 4]], false);

function createTransition<Value>(
  startFrame: number,
  frameCount: number,
  from: Value,
  to: Value,
): Keyframes<Value> {
  return [
    [startFrame, from],
    [startFrame + frameCount, to],
  ];
}

function createFade(startFrame: number, frameCount: number): Keyframes<number> {
  return [
    ...createTransition(startFrame, 4, 0, 100),
    ...createTransition(startFrame + frameCount / 2, frameCount / 2, 100, 0),
  ];
}

function createRipple(color: string, startFrame: number): AnimatedShape {
  return {
    shapes: [createCircle(72), createStroke(color, 1.5)],
    opacity: createFade(startFrame, 44),
    scalePercent: createTransition(startFrame, 50, 90, 210),
  };
}

function createConfettiPiece(index: number): AnimatedShape {
  const angle = (index / CONFETTI_COUNT) * 2 * Math.PI;
  const distance = 58 + (index % 4) * 13;
  const startFrame = START_FRAME + (index % 3) * 4;
  return {
    shapes: [
      index % 3 === 0 ? createCircle(6) : RECTANGLE,
      createFill(CONFETTI_COLORS[index % CONFETTI_COLORS.length]),
    ],
    opacity: createFade(startFrame, 104),
    position: createTransition(
      startFrame,
      90,
      [0, 0],
      [distance * Math.cos(angle), distance * Math.sin(angle)],
    ),
    rotationDegrees: createTransition(startFrame, 104, index * 40, index * 40 + 420),
  };
}

function createRisingChevron(color: string, x: number, startFrame: number): AnimatedShape {
  return {
    shapes: [CHEVRON, createStroke(color, 3)],
    opacity: createFade(startFrame, 56),
    position: createTransition(startFrame, 56, [x, 44], [x, -44]),
  };
}

/** A burst of confetti with two ripples. */
export function createBadgeAnimation(color: string): AnimationObject {
  return createAnimation('badge', [
    ...Array.from({ length: CONFETTI_COUNT }, (_, index) => createConfettiPiece(index)),
    ...[0, 12].map((delay) => createRipple(color, START_FRAME + delay)),
  ]);
}

/** Rising chevrons with three ripples. */
export function createLevelAnimation(color: string): AnimationObject {
  return createAnimation('level', [
    ...CHEVRON_OFFSETS.map((x, index) => createRisingChevron(color, x, START_FRAME + index * 10)),
    ...[0, 22, 44].map((delay) => createRipple(color, START_FRAME + delay)),
  ]);
}
