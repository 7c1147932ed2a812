import { useFrame, useThree } from '@react-three/fiber/native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { useTheme } from '../../theme/useTheme';
import { getFloorStyle } from './floorStyle';
import { advancePlayback, type PlayerStore } from './playerStore';
import { FigureScene } from './scene/FigureScene';
import { approachViewpoint } from './viewpoint';
import type { BufferGeometry, PerspectiveCamera } from './scene/threeModule';

export interface AnimatedFigureProps {
  bodyGeometry: BufferGeometry;
  exerciseId: ExerciseId;
  faultId?: FaultId;
  store: PlayerStore;
  /** Stops drawing but keeps the GL context. */
  isScrolledOut: boolean;
}

/** The share of the remaining angle that the camera turns in each frame. */
const CAMERA_EASING = 0.3;

export function AnimatedFigure({
  bodyGeometry,
  exerciseId,
  faultId,
  store,
  isScrolledOut,
}: AnimatedFigureProps): ReactElement {
  const theme = useTheme();
  const requestFrame = useThree((state) => state.invalidate);
  const shownViewpointRef = useRef(store.getState().viewpoint);
  const scene = useMemo(
    () => new FigureScene({ bodyGeometry, exerciseId, faultId, floorStyle: getFloorStyle(theme) }),
    [bodyGeometry, exerciseId, faultId, theme],
  );
  useEffect(() => () => scene.dispose(), [scene]);

  // Each change of state requests one frame, so a paused figure costs nothing.
  useEffect(() => {
    if (isScrolledOut) return;
    requestFrame();
    return store.subscribe(() => requestFrame());
  }, [isScrolledOut, requestFrame, store]);

  useFrame(({ camera }, frameSeconds) => {
    advancePlayback(store, frameSeconds, scene.demonstration.durationSeconds);
    const { progress, viewpoint } = store.getState();
    shownViewpointRef.current = approachViewpoint(shownViewpointRef.current, viewpoint, CAMERA_EASING);
    if (shownViewpointRef.current !== viewpoint) requestFrame();
    scene.applyProgress(progress);
    scene.aimCamera(camera as PerspectiveCamera, shownViewpointRef.current);
  });

  // eslint-disable-next-line react/no-unknown-property -- `primitive` is a fiber element.
  return <primitive object={scene.root} />;
}
