import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getExercise } from '../../src/domain/exercises/catalogue';
import { getTarget } from '../../src/domain/training/plannedSets';
import { getCurrentSet } from '../../src/domain/workout/workout';
import { useLiveSetStore } from '../../src/store/liveSetStore';
import { useWorkoutStore } from '../../src/store/workoutStore';
import { FRAME_INTERVAL_MS, type AthleteStep } from '../athlete/SyntheticAthlete';
import type { BrowserCameraProps } from './browserCameraProps';
import { useCameraSourceStore } from './cameraSourceStore';
import { createDefaultSteps } from './createDefaultSteps';
import { drawAthlete } from './drawAthlete';
import { drawRoom } from './drawRoom';
import { getPreviewStyle } from './getPreviewStyle';
import { recordStream } from './recordStream';
import { SCENE_LAYOUTS, SyntheticScene } from './SyntheticScene';

const CANVAS_SCALE = 2;
const RECORDING_FPS = 15;

function createScene(steps: AthleteStep[] | null): SyntheticScene {
  const { workout } = useWorkoutStore.getState();
  const set = workout && getCurrentSet(workout);
  if (!set) throw new Error('SyntheticPoseCamera needs an open workout with a current set');
  const { exerciseId } = set;
  return new SyntheticScene({
    exerciseId,
    steps: steps ?? createDefaultSteps(getExercise(exerciseId), getTarget(set)),
  });
}

/** Shows an athlete who waits in the start pose, and performs the set while counting runs. */
export function SyntheticPoseCamera(props: BrowserCameraProps): ReactElement {
  const { position, isActive, recorderRef, videoFiles, onPoseFrame } = props;
  const { width, height } = useWindowDimensions();
  const layout = SCENE_LAYOUTS[width > height ? 'landscape' : 'portrait'];
  const steps = useCameraSourceStore((source) => source.steps);
  const scene = useMemo(() => createScene(steps), [steps]);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const cameraFrameIndex = useRef(0);
  const sceneFrameIndex = useRef(0);

  useImperativeHandle(recorderRef, () => ({
    async startRecording(fileName) {
      if (!canvasRef.current) throw new Error('canvasRef is not mounted');
      return recordStream(canvasRef.current.captureStream(RECORDING_FPS), fileName, videoFiles);
    },
  }));

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    if (!isActive || !context) return;
    context.setTransform(CANVAS_SCALE, 0, 0, CANVAS_SCALE, 0, 0);

    const timer = setInterval(() => {
      const { playbackRate, freezesAtEnd, isPhoneMoving } = useCameraSourceStore.getState();
      const isFrozen = freezesAtEnd && sceneFrameIndex.current > scene.frameCount;
      context.canvas.toggleAttribute('data-frozen', isFrozen);
      if (isFrozen) return;
      let frame = null;
      for (let count = 0; count < playbackRate; count++) {
        frame = scene.getFrame(sceneFrameIndex.current, layout);
        if (useLiveSetStore.getState().liveSet?.isRunning) sceneFrameIndex.current += 1;
        onPoseFrame({ ...frame, isPhoneMoving, timestampMs: cameraFrameIndex.current++ * FRAME_INTERVAL_MS });
      }
      if (!frame) return;
      drawRoom(context, layout);
      if (frame.pose) drawAthlete(context, frame.pose, layout);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, layout, onPoseFrame, scene]);

  return (
    <canvas
      ref={canvasRef}
      width={layout.width * CANVAS_SCALE}
      height={layout.height * CANVAS_SCALE}
      style={getPreviewStyle(position)}
    />
  );
}
