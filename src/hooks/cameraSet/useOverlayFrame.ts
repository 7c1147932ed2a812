import i18next from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Banner } from '../../domain/cameraSet/cameraSetView';
import {
  createOverlay,
  type Overlay,
  type OverlayMarks,
  type Preview,
} from '../../domain/cameraSet/createOverlay';
import { formatSvgPath } from '../../domain/cameraSet/overlayGeometry';
import type { JointName } from '../../domain/pose/landmarks';
import type { ImageLandmark, PoseFrame, Vector2 } from '../../domain/pose/types';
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

function getPreview({ imageWidth, imageHeight }: PoseFrame): Preview {
  const { width, height } = Dimensions.get('window');
  const isMirrored = useSettingsStore.getState().cameraPosition === 'front';
  return { width, height, imageWidth, imageHeight, isMirrored };
}

function createOverlayFrame(
  overlay: Overlay,
  { width, height }: Preview,
  angleDegrees: number,
): OverlayFrame {
  const { bones, joints, angleArc, faultRings, angleLabelCenter } = overlay;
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
      text: i18next.t('cameraSet:degrees', { value: Math.round(angleDegrees) }),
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
  const lastPose = useRef<{ landmarks: ImageLandmark[]; timestampMs: number }>(undefined);

  useEffect(() => {
    fault.current =
      banner?.kind === 'fault' ? { landmark: banner.rule.landmark, side: banner.side } : undefined;
  }, [banner]);

  const drawFrame = useCallback(
    (frame: PoseFrame, liveState: LiveState | null) => {
      const landmarks = liveState ? liveState.landmarks : frame.pose?.landmarks;
      if (!landmarks || !useSettingsStore.getState().overlay) {
        overlayFrame.set(EMPTY_FRAME);
        return;
      }
      const previous = lastPose.current && {
        landmarks: lastPose.current.landmarks,
        ageMs: frame.timestampMs - lastPose.current.timestampMs,
      };
      lastPose.current = { landmarks, timestampMs: frame.timestampMs };
      const angle = liveState ? { joint: keyJoint, side: liveState.side } : undefined;
      const preview = getPreview(frame);
      const overlay = createOverlay(landmarks, preview, { angle, fault: fault.current }, previous);
      overlayFrame.set(createOverlayFrame(overlay, preview, liveState?.keyAngleDegrees ?? 0));
    },
    [keyJoint, overlayFrame],
  );

  return { overlayFrame, drawFrame };
}
