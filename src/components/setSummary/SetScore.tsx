import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExercise } from '../../domain/exercises/catalogue';
import { getAmountLimits } from '../../domain/training/plannedSets';
import type { SetRecord } from '../../domain/training/session';
import { createCountFields, getRecordCount } from '../../domain/workout/workout';
import { formatNumber } from '../../i18n/format';
import { updateSetVideo } from '../../store/setVideoStore';
import { editSetRecord } from '../../store/workoutStore';
import { getScoreColorName } from '../../theme/scoreColor';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RingMeter } from '../common/RingMeter';

/** The form score ring, and the count with buttons to correct it. */
export function SetScore({
  record,
  partialRepCount,
}: {
  record: SetRecord;
  partialRepCount: number;
}): ReactElement {
  const { t } = useTranslation();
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
        size={140}
        fraction={(formScore ?? 0) / 100}
        color={formScore === null ? 'textSecondary' : getScoreColorName(formScore)}
      >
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
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {formScore === null ? t('cameraSet:summary.noScore') : t('common:labels.formScore')}
        </AppText>
      </RingMeter>
      <View style={styles.count}>
        <AppText testID="summary-count" variant="hero" isNumeric aria-live="polite" style={styles.number}>
          {formatNumber(count)}
        </AppText>
        <AppText variant="label" weight="medium" color="textSecondary">
          {getExercise(exerciseId).mode === 'hold' ? t('common:labels.seconds') : t('common:labels.reps')}
        </AppText>
        {partialRepCount > 0 && (
          <AppText variant="caption" color="warning">
            {t('cameraSet:summary.partialReps', { count: partialRepCount })}
          </AppText>
        )}
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            accessibilityLabel={t('cameraSet:summary.decrease')}
            disabled={count === 0}
            onPress={() => correctCount(count - 1)}
          />
          <IconButton
            icon={Plus}
            accessibilityLabel={t('cameraSet:summary.increase')}
            disabled={count >= getAmountLimits(exerciseId).max}
            onPress={() => correctCount(count + 1)}
          />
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
  number: { marginVertical: -spacing.sm },
  count: { alignItems: 'center' },
  stepper: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
}));
