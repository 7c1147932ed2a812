import { renderHook } from '@testing-library/react-native';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { useOrientation } from 'react-native-vision-camera';

import { useDeviceMotion } from './useDeviceMotion';

jest.mock('react-native-vision-camera', () => ({ useOrientation: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

/** Gravity for a phone that leans back and is tipped toward the right of its screen. */
const RIGHT = 0.36;
const DOWN = 0.8;
const BACK = 0.48;

function readGravity(position, orientation, { x, y }) {
  const sign = Platform.OS === 'ios' ? 1 : -1;
  useOrientation.mockReturnValue(orientation);
  const { result } = renderHook(() => useDeviceMotion({ position, isActive: true }));
  Accelerometer.addListener.mock.lastCall[0]({ x: sign * x, y: sign * y, z: sign * -BACK, timestamp: 1 });
  const { gravity } = result.current();
  return [gravity.x, gravity.y, gravity.z].map((value) => Number(value.toFixed(2)));
}

describe.each([
  ['up', { ios: 'up', android: 'up' }, { x: RIGHT, y: -DOWN }],
  ['left', { ios: 'left', android: 'right' }, { x: -DOWN, y: -RIGHT }],
  ['down', { ios: 'down', android: 'down' }, { x: -RIGHT, y: DOWN }],
  ['right', { ios: 'right', android: 'left' }, { x: DOWN, y: RIGHT }],
])("with the phone's top pointing %s", (_, orientations, deviceGravity) => {
  test('gives gravity for a back camera that looks down', () => {
    expect(readGravity('back', orientations[Platform.OS], deviceGravity)).toEqual([RIGHT, DOWN, BACK]);
  });

  test('gives unmirrored gravity for a front camera that looks up', () => {
    expect(readGravity('front', orientations[Platform.OS], deviceGravity)).toEqual([-RIGHT, DOWN, -BACK]);
  });
});

test('gives sideways gravity for a phone on its side with rotation locked', () => {
  expect(readGravity('back', 'up', { x: -DOWN, y: -RIGHT })).toEqual([-DOWN, RIGHT, BACK]);
});
