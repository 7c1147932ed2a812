import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState, type Ref } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { CameraSetController } from '../../domain/cameraSet/CameraSetController';
import {
  INITIAL_VIEW,
  isTransientBanner,
  reduceCameraSetView,
  type CameraSetView,
} from '../../domain/cameraSet/cameraSetView';
import type { CameraFrame, CameraSetEvent } from '../../domain/cameraSet/types';
import type { Exercise } from '../../domain/exercises/catalogue';
import type { SetCheckpoint } from '../../domain/workout/setCheckpoint';
import type { VideoRecorder } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { useLiveSetStore } from '../../store/liveSetStore';
import { clearSetCheckpoint, dispatchWorkoutAction, saveSetCheckpoint } from '../../store/workoutStore';
import { SetRecorder } from '../setVideo/SetRecorder';
import { createSetRecord } from '../workout/createSetRecord';
import { useEventFeedback } from './useEventFeedback';
import { useOverlayFrame, type OverlayFrame } from './useOverlayFrame';

const BANNER_DURATION_MS = 3500;
/** The workout pauses, which turns the camera off, when nothing is counted for this long. */
const UNATTENDED_TIMEOUT_MS = 5 * 60_000;

interface CameraSetOptions {
  workoutId: string;
  exercise: Exercise;
  /** 0 for a set without a target. */
  target: number;
  isActive: boolean;
}

export interface CameraSet {
  view: CameraSetView;
  isRecording: boolean;
  overlayFrame: SharedValue<OverlayFrame>;
  rangeProgress: SharedValue<number>;
  attachRecorder: Ref<VideoRecorder>;
  handlePoseFrame(frame: CameraFrame): void;
  startCountdown(): void;
  finishSet(): void;
  /** Call before anything that closes the set, so that its reps are kept. */
  finishSetIfCounted(): void;
}

function createSetResult(controller: CameraSetController, exercise: Exercise): SetCheckpoint['result'] {
  const { formScore, faultIds, reps, durationMs } = controller.getResult();
  const record = { ...createSetRecord(exercise.id, controller.count), formScore, cues: faultIds };
  return { record, reps, durationMs };
}

export function useCameraSet({ workoutId, exercise, target, isActive }: CameraSetOptions): CameraSet {
  const navigation = useNavigation();
  const { videoFiles } = useServices();
  const [controller] = useState(() => new CameraSetController(exercise, target));
  const [view, dispatchView] = useReducer(reduceCameraSetView, INITIAL_VIEW);
  const [isRecording, setIsRecording] = useState(false);
  const [recorder] = useState(() => new SetRecorder(controller, videoFiles, setIsRecording));
  const { overlayFrame, drawFrame } = useOverlayFrame(exercise.tracking.keyJoint, view.banner);
  const rangeProgress = useSharedValue(0);
  const playFeedback = useEventFeedback();

  const publishStatus = useCallback(() => {
    const isRunning = controller.getLiveState() !== null;
    useLiveSetStore.setState({ liveSet: { exerciseId: exercise.id, count: controller.count, isRunning } });
  }, [controller, exercise]);

  const finishSet = useCallback(() => {
    if (!controller.endSet()) return;
    recorder.stopRecording();
    const result = createSetResult(controller, exercise);
    dispatchWorkoutAction({ type: 'finish-camera-set', ...result });
    void recorder.keepRecording(result.record, workoutId);
  }, [controller, exercise, recorder, workoutId]);

  const finishSetIfCounted = useCallback(() => {
    if (controller.count > 0) finishSet();
  }, [controller, finishSet]);

  const handleEvents = useCallback(
    (events: CameraSetEvent[]) => {
      if (events.length > 0) publishStatus();
      for (const event of events) {
        dispatchView(event);
        playFeedback(event);
        if (event.type === 'start' && controller.count === 0) recorder.startRecording();
        if (event.type === 'suspend') recorder.stopRecording();
        if (event.type === 'end') finishSet();
      }
    },
    [controller, finishSet, playFeedback, publishStatus, recorder],
  );

  // The camera rebuilds its frame worklet when this function changes, so it depends on no state.
  const handlePoseFrame = useCallback(
    (frame: CameraFrame) => {
      handleEvents(controller.processFrame(frame));
      const liveState = controller.getLiveState();
      rangeProgress.set(liveState?.rangeProgress ?? 0);
      drawFrame(frame, liveState);
    },
    [controller, drawFrame, handleEvents, rangeProgress],
  );

  useEffect(() => {
    publishStatus();
    return () => {
      useLiveSetStore.setState({ liveSet: null });
      clearSetCheckpoint();
      void recorder.discardRecording();
    };
  }, [publishStatus, recorder]);

  useEffect(() => {
    if (view.count > 0) saveSetCheckpoint(createSetResult(controller, exercise));
  }, [controller, exercise, view.count]);

  useEffect(() => {
    if (!isActive) handleEvents(controller.suspendSet());
  }, [controller, handleEvents, isActive]);

  useEffect(
    () => navigation.addListener('beforeRemove', finishSetIfCounted),
    [finishSetIfCounted, navigation],
  );

  useEffect(() => {
    if (!view.banner || !isTransientBanner(view.banner)) return;
    const timer = setTimeout(() => dispatchView({ type: 'hide-banner' }), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [view.banner]);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => dispatchWorkoutAction({ type: 'pause' }), UNATTENDED_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, view.count]);

  return {
    view,
    isRecording,
    overlayFrame,
    rangeProgress,
    attachRecorder: recorder.attachRecorder,
    handlePoseFrame,
    startCountdown: () => handleEvents(controller.startCountdown()),
    finishSet,
    finishSetIfCounted,
  };
}
