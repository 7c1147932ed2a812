import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { OverlayFrame } from '../../hooks/cameraSet/useOverlayFrame';
import { useScript } from '../../hooks/language/useScript';
import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { getFontStyle } from '../../theme/typography';
import { CAMERA_COLORS } from './cameraTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** A text input is the only text that can change without a React render. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface Stroke {
  shape: keyof OverlayFrame['paths'];
  color: string;
  width: number;
}

interface SkeletonOverlayProps {
  overlayFrame: SharedValue<OverlayFrame>;
}

/** Back to front. The dark casing keeps the lines visible on a white wall. */
const STROKES: Stroke[] = [
  { shape: 'bones', color: applyOpacity(CAMERA_COLORS.background, 0.4), width: 7 },
  { shape: 'bones', color: CAMERA_COLORS.textPrimary, width: 4 },
  { shape: 'angleArc', color: CAMERA_COLORS.accent, width: 6 },
  { shape: 'joints', color: CAMERA_COLORS.textPrimary, width: 15 },
  { shape: 'joints', color: CAMERA_COLORS.accent, width: 10 },
  { shape: 'faultRings', color: CAMERA_COLORS.warning, width: 7 },
];

function OverlayPath({ overlayFrame, shape, color, width }: SkeletonOverlayProps & Stroke): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: overlayFrame.get().paths[shape] }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

export function SkeletonOverlay({ overlayFrame }: SkeletonOverlayProps): ReactElement {
  const script = useScript();
  const labelProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: overlayFrame.get().label?.text ?? '',
  }));
  const labelStyle = useAnimatedStyle(() => {
    const { label } = overlayFrame.get();
    return {
      opacity: label ? 1 : 0,
      transform: [{ translateX: label?.x ?? 0 }, { translateY: label?.y ?? 0 }],
    };
  });
  return (
    <View testID="skeleton-overlay" aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {STROKES.map((stroke, index) => (
          <OverlayPath key={index} overlayFrame={overlayFrame} {...stroke} />
        ))}
      </Svg>
      <Animated.View style={labelStyle}>
        <AnimatedTextInput
          readOnly
          allowFontScaling={false}
          animatedProps={labelProps}
          style={[styles.label, getFontStyle(script, 'bold')]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    width: 72,
    height: 36,
    padding: 0,
    borderRadius: radius.card,
    backgroundColor: CAMERA_COLORS.accent,
    color: CAMERA_COLORS.textOnAccent,
    fontSize: 22,
    textAlign: 'center',
  },
});
