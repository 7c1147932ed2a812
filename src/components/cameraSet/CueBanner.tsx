import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Banner } from '../../domain/cameraSet/cameraSetView';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatBanner } from '../../i18n/formatCameraSet';
import { radius, spacing } from '../../theme/tokens';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

function getBannerColor(banner: Banner): string {
  if (banner.kind === 'fault') return CAMERA_COLORS.warning;
  const isReady = banner.kind === 'framing' && banner.status === 'ready';
  const isPositive = isReady || banner.kind === 'praise' || banner.kind === 'target-reached';
  return isPositive ? CAMERA_COLORS.success : CAMERA_COLORS.textPrimary;
}

/** `useCoachVoice` speaks each banner, so it is not a live region. */
export function CueBanner({ banner }: { banner: Banner }): ReactElement {
  const variant = useIsTablet() ? 'display' : 'largeTitle';
  return (
    <View style={[styles.banner, { backgroundColor: getBannerColor(banner) }]}>
      <CameraText testID="cue-banner" variant={variant} color="textOnAccent" isCentered>
        {formatBanner(banner)}
      </CameraText>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radius.sheet } });
