import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RepRecord } from '../../domain/tracking/types';
import { getScoreColorName } from '../../theme/scoreColor';
import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { CAMERA_COLORS } from './cameraTheme';

const MAX_DOT_COUNT = 24;

/** A dot per recent rep, coloured by its score. A partial rep is a ring, and a rep still to do is grey. */
export function RepDots({ reps, pendingCount }: { reps: RepRecord[]; pendingCount: number }): ReactElement {
  const recentReps = reps.slice(-MAX_DOT_COUNT);
  return (
    <View aria-hidden style={styles.dots}>
      {recentReps.map(({ endMs, isPartial, score }) => (
        <View
          key={endMs}
          style={[
            styles.dot,
            isPartial ? styles.partial : { backgroundColor: CAMERA_COLORS[getScoreColorName(score)] },
          ]}
        />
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
  partial: { borderWidth: 3, borderColor: CAMERA_COLORS.warning },
  pending: { backgroundColor: applyOpacity(CAMERA_COLORS.textPrimary, 0.2) },
});
