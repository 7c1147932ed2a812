import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { BODY_SIDES, LANDMARK_INDEX } from '../../domain/pose/landmarks';
import { MIN_VISIBILITY } from '../../domain/tracking/bodyFrame';
import type { OverlayFrame } from '../../hooks/cameraSet/useCameraSet';
import { useTheme } from '../../theme/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const { wrist, elbow, shoulder, hip, knee, ankle } = LANDMARK_INDEX;
const JOINT_CHAIN = [wrist, elbow, shoulder, hip, knee, ankle];
const BONES = [
  [shoulder.left, shoulder.right],
  [hip.left, hip.right],
  ...BODY_SIDES.flatMap((side) =>
    JOINT_CHAIN.slice(1).map((joint, index) => [JOINT_CHAIN[index][side], joint[side]]),
  ),
];

export function SkeletonOverlay({
  overlayFrame,
  isMirrored,
}: {
  overlayFrame: SharedValue<OverlayFrame | null>;
  isMirrored: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const animatedProps = useAnimatedProps(() => {
    const frame = overlayFrame.get();
    const landmarks = frame?.landmarks;
    if (!landmarks) return { d: '' };
    const scale = Math.max(width / frame.imageWidth, height / frame.imageHeight);
    const formatPoint = (index: number): string => {
      const x = width / 2 + (landmarks[index].x - 0.5) * frame.imageWidth * scale * (isMirrored ? -1 : 1);
      return `${x} ${height / 2 + (landmarks[index].y - 0.5) * frame.imageHeight * scale}`;
    };
    const visibleBones = BONES.filter((bone) =>
      bone.every((index) => landmarks[index].visibility >= MIN_VISIBILITY),
    );
    return { d: visibleBones.map(([start, end]) => `M${formatPoint(start)}L${formatPoint(end)}`).join('') };
  });
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
