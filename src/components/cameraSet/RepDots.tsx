import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { RepRecord } from '../../domain/tracking/types';
import { getScoreColorName } from '../../theme/scoreColor';
import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { CAMERA_COLORS } from './cameraTheme';

const MAX_DOT_COUNT = 24;

function getDotStyle({ isPartial, score }: RepRecord): StyleProp<ViewStyle> {
  if (isPartial) return styles.partial;
  const colorName = getScoreColorName(score);
  return [{ backgroundColor: CAMERA_COLORS[colorName] }, colorName !== 'success' && styles.diamond];
}

/** A dot per recent rep in its score's colour. A low score is a diamond, a partial rep a ring, and a pending rep grey. */
export function RepDots({ reps, pendingCount }: { reps: RepRecord[]; pendingCount: number }): ReactElement {
  const recentReps = reps.slice(-MAX_DOT_COUNT);
  return (
    <View aria-hidden style={styles.dots}>
      {recentReps.map((rep) => (
        <View key={rep.endMs} style={[styles.dot, getDotStyle(rep)]} />
      ))}
      {Array.from({ length: Math.min(pendingCount, MAX_DOT_COUNT - recentReps.length) }, (_, index) => (
        <View key={index} style={[styles.dot, styles.pending]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  dot: { width: 16, height: 16, borderRadius: radius.full },
  diamond: { borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.85 }] },
  partial: { borderWidth: 3, borderColor: CAMERA_COLORS.warning },
  pending: { backgroundColor: applyOpacity(CAMERA_COLORS.textPrimary, 0.2) },
});
