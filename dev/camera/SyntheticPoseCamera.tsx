import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getExercise } from '../../src/domain/exercises/catalogue';
import type { RootScreenProps } from '../../src/navigation/types';
import type { PoseCameraProps } from '../../src/services/camera';
import { useCameraSourceStore } from './cameraSourceStore';
import { createSyntheticFrame, expandSteps, FRAME_INTERVAL_MS } from './syntheticAthlete';

const LEAD_IN_SECONDS = 3.5;

export function SyntheticPoseCamera({ isActive, onPoseFrame }: PoseCameraProps): null {
  const { exerciseId } = useRoute<RootScreenProps<'CameraSet'>['route']>().params;
  const { steps, playbackRate } = useCameraSourceStore();
  const frameIndex = useRef(0);

  useEffect(() => {
    if (!isActive) return;
    const defaultStep = getExercise(exerciseId).mode === 'hold' ? { seconds: 30 } : { repCount: 10 };
    const depths = expandSteps([{ seconds: LEAD_IN_SECONDS }, ...(steps ?? [defaultStep])]);
    const timer = setInterval(() => {
      for (let count = 0; count < playbackRate; count++) {
        const depth = depths[Math.min(frameIndex.current, depths.length - 1)];
        onPoseFrame(createSyntheticFrame(exerciseId, depth, frameIndex.current++ * FRAME_INTERVAL_MS));
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [exerciseId, isActive, onPoseFrame, playbackRate, steps]);

  return null;
}
