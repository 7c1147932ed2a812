import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exercise } from '../../domain/exercises/catalogue';
import { joinDetails } from '../../i18n/format';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { Tag } from '../common/Tag';
import { ExerciseThumbnail } from './ExerciseThumbnail';

interface ExerciseRowProps {
  exercise: Exercise;
  isLocked: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function ExerciseRow({ exercise, isLocked, isSelected, onPress }: ExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const name = t(`catalogue:exercises.${exercise.id}.name`);
  const muscleNames = exercise.primaryMuscles.map((muscleId) => t(`catalogue:muscles.${muscleId}`));
  const hints = [...muscleNames, exercise.beta && t('common:labels.beta'), isLocked && t('library:needsPro')];
  return (
    <PressableCard
      testID={`exercise-row-${exercise.id}`}
      accessibilityLabel={name}
      accessibilityHint={hints.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <ExerciseThumbnail exerciseId={exercise.id} size={72} />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText weight="semibold" style={styles.name}>
            {name}
          </AppText>
          {exercise.beta && <Tag label={t('common:labels.beta')} color="textSecondary" />}
        </View>
        <AppText variant="label" color="textSecondary">
          {joinDetails(muscleNames)}
        </AppText>
      </View>
      {isLocked && (
        <View testID={`exercise-lock-${exercise.id}`}>
          <Lock size={18} color={colors.proAccent} />
        </View>
      )}
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radius.button,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
}));
