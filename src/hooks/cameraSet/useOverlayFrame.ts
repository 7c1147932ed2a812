import i18next from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Banner } from '../../domain/cameraSet/cameraSetView';
import { createOverlay, type OverlayMarks } from '../../domain/cameraSet/createOverlay';
import { formatSvgPath } from '../../domain/cameraSet/overlayGeometry';
import type { JointName } from '../../domain/pose/landmarks';
import type { PoseFrame, Vector2 } from '../../domain/pose/types';
import type { LiveState } from '../../domain/tracking/types';
import { useSettingsStore } from '../../store/settingsStore';

/** SVG paths, and the angle's label with its offset from the centre of the screen. */
export interface OverlayFrame {
  paths: Record<'bones' | 'joints' | 'angleArc' | 'faultRings', string>;
  label: (Vector2 & { text: string }) | null;
}

const EMPTY_FRAME: OverlayFrame = {
  paths: { bones: '', joints: '', angleArc: '', faultRings: '' },
  label: null,
};

function createOverlayFrame(
  frame: PoseFrame,
  liveState: LiveState | null,
  marks: OverlayMarks,
): OverlayFrame {
  const { overlay: isEnabled, cameraPosition } = useSettingsStore.getState();
  const landmarks = liveState ? liveState.landmarks : frame.pose?.landmarks;
  if (!isEnabled || !landmarks) return EMPTY_FRAME;

  const { width, height } = Dimensions.get('window');
  const { imageWidth, imageHeight } = frame;
  const preview = { width, height, imageWidth, imageHeight, isMirrored: cameraPosition === 'front' };
  const { bones, joints, angleArc, faultRings, angleLabelCenter } = createOverlay(landmarks, preview, marks);
  return {
    paths: {
      bones: formatSvgPath(bones),
      joints: formatSvgPath(joints),
      angleArc: formatSvgPath(angleArc),
      faultRings: formatSvgPath(faultRings),
    },
    label: angleLabelCenter && {
      x: angleLabelCenter.x - width / 2,
      y: angleLabelCenter.y - height / 2,
      text: i18next.t('cameraSet:degrees', { value: Math.round(liveState?.keyAngleDegrees ?? 0) }),
    },
  };
}

/** Converts camera frames to overlay shapes in a shared value, so that drawing needs no React render. */
export function useOverlayFrame(
  keyJoint: JointName,
  banner: Banner | null,
): {
  overlayFrame: SharedValue<OverlayFrame>;
  drawFrame(frame: PoseFrame, liveState: LiveState | null): void;
} {
  const overlayFrame = useSharedValue(EMPTY_FRAME);
  const fault = useRef<OverlayMarks['fault']>(undefined);

  useEffect(() => {
    fault.current =
      banner?.kind === 'fault' ? { landmark: banner.rule.landmark, side: banner.side } : undefined;
  }, [banner]);

  const drawFrame = useCallback(
    (frame: PoseFrame, liveState: LiveState | null) => {
      const angle = liveState ? { joint: keyJoint, side: liveState.side } : undefined;
      overlayFrame.set(createOverlayFrame(frame, liveState, { angle, fault: fault.current }));
    },
    [keyJoint, overlayFrame],
  );

  return { overlayFrame, drawFrame };
}
