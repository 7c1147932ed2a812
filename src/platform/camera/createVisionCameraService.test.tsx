import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Camera, useFrameOutput } from 'react-native-vision-camera';

import { isolateWorklet } from '../../../test/isolateWorklet';
import {
  createCameraFrame,
  createFrontCameraFrame,
  createMarkerModel,
  MARKER_POSITION,
} from '../../../test/visionCameraFrames';
import { createVisionCameraService } from './createVisionCameraService';

jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 'full');
jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 'lite');
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 'detector');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { VGA_16_9: '16:9', VGA_4_3: '4:3' },
  useFrameOutput: jest.fn(),
  useOrientation: () => 'up',
  useVideoOutput: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: () => ({ remove: jest.fn() }) },
}));

const EXPECTED_MARKER = { x: expect.closeTo(MARKER_POSITION.x, 2), y: expect.closeTo(MARKER_POSITION.y, 2) };
const onPoseFrame = jest.fn();
const onError = jest.fn();

const getLastMarker = () => onPoseFrame.mock.lastCall[0].pose.landmarks[0];

async function renderCamera(position = 'back') {
  const { PoseCamera } = createVisionCameraService();
  render(<PoseCamera position={position} isActive onPoseFrame={onPoseFrame} onError={onError} />);
  await act(async () => {});
}

async function deliverFrame(frame) {
  const { onFrame } = useFrameOutput.mock.lastCall[0];
  await act(async () => isolateWorklet(onFrame)(frame));
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.poseEstimator = undefined;
  loadTensorflowModel.mockImplementation(async ({ url }) => createMarkerModel(url));
});

describe.each(['up', 'left', 'down', 'right'])('with buffer orientation %s', (orientation) => {
  test.each([
    ['rgb-bgra-8-bit', false],
    ['rgb-rgba-8-bit', false],
    ['rgb-bgra-8-bit', true],
  ])('finds the same pose in padded %s rows, isMirrored=%s', async (pixelFormat, isMirrored) => {
    await renderCamera();

    await deliverFrame(createCameraFrame({ orientation, pixelFormat, isMirrored }));

    expect(getLastMarker()).toMatchObject(EXPECTED_MARKER);
  });
});

test('gives upright, unmirrored landmarks from the front camera in portrait', async () => {
  await renderCamera('front');
  const { mirrorMode } = Camera.mock.lastCall[0];
  const { enablePhysicalBufferRotation } = useFrameOutput.mock.lastCall[0];

  await deliverFrame(createFrontCameraFrame(Platform.OS, { mirrorMode, enablePhysicalBufferRotation }));

  expect(getLastMarker()).toMatchObject(EXPECTED_MARKER);
});

test("requests frames with the aspect ratio of the platform's preview", async () => {
  await renderCamera();

  expect(useFrameOutput.mock.lastCall[0].targetResolution).toBe(Platform.OS === 'ios' ? '16:9' : '4:3');
});

test("converts the platform's timestamp unit to milliseconds", async () => {
  await renderCamera();

  await deliverFrame(createCameraFrame({ timestamp: Platform.OS === 'ios' ? 2.5 : 2.5e9 }));

  expect(onPoseFrame.mock.lastCall[0].timestampMs).toBeCloseTo(2500);
});

test('disposes a frame whose processing throws', async () => {
  await renderCamera();
  const frame = createCameraFrame({ getPixelBuffer: null });

  await deliverFrame(frame);

  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('uses the CPU when the delegate fails to load', async () => {
  loadTensorflowModel.mockImplementation(async ({ url }, delegates) => {
    if (delegates.length > 0) throw new Error('No delegate');
    return createMarkerModel(url);
  });
  await renderCamera();

  await deliverFrame(createCameraFrame());

  expect(onPoseFrame).toHaveBeenCalledTimes(1);
});

test('reloads the model on the CPU when inference fails with a delegate', async () => {
  await renderCamera();

  await deliverFrame(createCameraFrame({ getPixelBuffer: null }));

  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///full' }, []);
});

test('switches to the lite model when the full model runs under 15 fps', async () => {
  await renderCamera();
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));

  for (let index = 0; index < 20; index++) await deliverFrame(createCameraFrame());
  clock.mockRestore();

  expect(loadTensorflowModel.mock.lastCall[0]).toEqual({ url: 'file:///lite' });
});

test('reports a model that fails to load', async () => {
  loadTensorflowModel.mockRejectedValue(new Error('Out of memory'));

  await renderCamera();

  expect(onError).toHaveBeenCalledWith(new Error('Out of memory'));
});
