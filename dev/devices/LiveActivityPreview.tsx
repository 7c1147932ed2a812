import PersonStanding from 'lucide-react-native/icons/person-standing';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkoutStatus } from '../../src/services/workoutStatus';
import { PreviewMeter } from './PreviewMeter';
import { DARK_COLORS, PreviewText } from './PreviewText';
import { useStatusDisplay } from './useStatusDisplay';

const { accent, surface, textPrimary, border } = DARK_COLORS;

/** A drawing of the compact Dynamic Island and the banner in renderWorkoutActivity.tsx. */
export function LiveActivityPreview({ status }: { status: WorkoutStatus }): ReactElement {
  const { value, progress, rest } = useStatusDisplay(status);
  const { title, subtitle } = rest ?? status;
  const Icon = rest ? Timer : PersonStanding;
  return (
    <>
      <View style={[styles.row, styles.island]}>
        <Icon size={18} color={accent} />
        <PreviewText size={15} color={accent} isBold>
          {value}
        </PreviewText>
      </View>
      <View style={styles.banner}>
        <View style={styles.row}>
          <Icon size={32} color={accent} />
          <View style={styles.heading}>
            <PreviewText size={18} color={textPrimary} isBold>
              {title}
            </PreviewText>
            <PreviewText size={14}>{subtitle}</PreviewText>
          </View>
          <View style={styles.value}>
            <PreviewText size={36} color={accent} isBold>
              {value}
            </PreviewText>
            <PreviewText size={12}>{rest ? status.subtitle : status.countLabel}</PreviewText>
          </View>
        </View>
        {progress !== undefined && <PreviewMeter fraction={progress} colors={DARK_COLORS} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  island: {
    width: 230,
    height: 37,
    alignSelf: 'center',
    paddingHorizontal: 12,
    borderRadius: 19,
    backgroundColor: 'black',
  },
  banner: {
    gap: 10,
    padding: 16,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
  heading: { flex: 1, gap: 2 },
  value: { alignItems: 'flex-end' },
});
