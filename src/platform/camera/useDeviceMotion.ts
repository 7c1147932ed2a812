import { Accelerometer } from 'expo-sensors';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useOrientation } from 'react-native-vision-camera';

import { convertToCameraAxes } from '../../domain/cameraSet/cameraAxes';
import { MotionDetector, SAMPLE_INTERVAL_MS } from '../../domain/cameraSet/MotionDetector';
import type { CameraFrame } from '../../domain/cameraSet/types';
import type { PoseCameraProps } from '../../services/camera';

/** At rest iOS reports the direction of gravity, and Android its opposite. */
const GRAVITY_SIGN = Platform.OS === 'ios' ? 1 : -1;
/** With the phone's top to the left, VisionCamera's orientation is `left` on iOS and `right` on Android. */
const COUNTERCLOCKWISE_DEGREES =
  Platform.OS === 'ios'
    ? { up: 0, left: 90, down: 180, right: 270 }
    : { up: 0, right: 90, down: 180, left: 270 };

/** Returns a function that reads the phone's current tilt and movement. */
export function useDeviceMotion({
  position,
  isActive,
}: Pick<PoseCameraProps, 'position' | 'isActive'>): () => Pick<CameraFrame, 'gravity' | 'isPhoneMoving'> {
  const [detector] = useState(() => new MotionDetector());
  const rotationDegrees = COUNTERCLOCKWISE_DEGREES[useOrientation('interface') ?? 'up'];

  useEffect(() => {
    if (!isActive) return;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      detector.addSample({ x: x * GRAVITY_SIGN, y: y * GRAVITY_SIGN, z: z * GRAVITY_SIGN }, timestamp * 1000),
    );
    return () => subscription.remove();
  }, [detector, isActive]);

  return useCallback(
    () => ({
      gravity: detector.gravity && convertToCameraAxes(detector.gravity, rotationDegrees, position),
      isPhoneMoving: detector.isMoving,
    }),
    [detector, position, rotationDegrees],
  );
}
