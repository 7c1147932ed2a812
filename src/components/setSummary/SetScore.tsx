import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { clampValue } from '../../domain/math';
import type { SetRecord } from '../../domain/training/session';
import { createCountFields, getRecordCount } from '../../domain/workout/workout';
import { formatNumber } from '../../i18n/format';
import { formatCountLabel } from '../../i18n/formatWorkout';
import { updateSetVideo } from '../../store/setVideoStore';
import { editSetRecord } from '../../store/workoutStore';
import { getScoreColorName } from '../../theme/scoreColor';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { RingMeter } from '../common/RingMeter';
import { CountStepper } from '../workout/CountStepper';

interface SetScoreProps {
  record: SetRecord;
  partialRepCount: number;
}

/** The form score ring, and the count with buttons to correct it. */
export function SetScore({ record, partialRepCount }: SetScoreProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const { id, exerciseId, formScore } = record;
  const count = getRecordCount(record);

  function correctCount(newCount: number): void {
    editSetRecord(id, createCountFields(exerciseId, newCount));
    updateSetVideo(id, { finalCount: newCount });
  }

  return (
    <View style={styles.score}>
      <RingMeter
        size={clampValue(width * 0.38, 128, 148)}
        fraction={(formScore ?? 0) / 100}
        color={formScore === null ? 'textSecondary' : getScoreColorName(formScore)}
      >
        <View accessible style={styles.ringText}>
          {formScore !== null && (
            <AppText
              testID="form-score"
              variant="display"
              isNumeric
              maxFontSizeMultiplier={1}
              style={styles.number}
            >
              {formatNumber(formScore)}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
            {formScore === null ? t('cameraSet:summary.noScore') : t('common:labels.formScore')}
          </AppText>
        </View>
      </RingMeter>
      <View style={styles.count}>
        <View accessible style={styles.count}>
          <AppText testID="summary-count" variant="hero" isNumeric style={styles.number}>
            {formatNumber(count)}
          </AppText>
          <AppText variant="label" weight="medium" color="textSecondary">
            {formatCountLabel(exerciseId)}
          </AppText>
          {partialRepCount > 0 && (
            <AppText variant="caption" color="warning">
              {t('cameraSet:summary.partialReps', { count: partialRepCount })}
            </AppText>
          )}
        </View>
        <View style={styles.stepper}>
          <CountStepper exerciseId={exerciseId} count={count} onChange={correctCount} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  ringText: { maxWidth: 104, alignItems: 'center' },
  number: { marginVertical: -spacing.sm },
  count: { alignItems: 'center' },
  stepper: { marginTop: spacing.sm },
}));
