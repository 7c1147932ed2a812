import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getTarget } from '../../domain/training/plannedSets';
import { isFreeWorkout } from '../../domain/workout/workout';
import { formatTarget } from '../../i18n/formatTarget';
import { formatSetPosition } from '../../i18n/formatWorkout';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { PlacementGuide } from '../cameraSet/PlacementGuide';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PressableScale } from '../common/PressableScale';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import type { SetStepProps } from './stepProps';

const MIN_TEXT_WIDTH = 150;

type NextSetCardProps = Pick<SetStepProps, 'workout' | 'set' | 'onOpenInstructions' | 'onChooseExercise'>;

export function NextSetCard({
  workout,
  set,
  onOpenInstructions,
  onChooseExercise,
}: NextSetCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.exercise}>
        <PressableScale accessibilityLabel={t('library:detail.steps')} onPress={onOpenInstructions}>
          <ExerciseThumbnail exerciseId={set.exerciseId} size={76} />
          <View style={styles.playBadge}>
            <Play size={12} color={colors.textOnAccent} fill={colors.textOnAccent} />
          </View>
        </PressableScale>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="caption" weight="semibold" color="accent">
            {t('workout:rest.upNext')}
          </AppText>
          <AppText variant="heading" weight="bold">
            {t(`catalogue:exercises.${set.exerciseId}.name`)}
          </AppText>
          <View style={styles.details}>
            {getTarget(set) > 0 && <AppText weight="semibold">{formatTarget(set)}</AppText>}
            <AppText color="textSecondary">{formatSetPosition(workout)}</AppText>
          </View>
        </View>
      </View>
      <PlacementGuide exerciseId={set.exerciseId} />
      {isFreeWorkout(workout) && (
        <Button
          label={t('workout:rest.changeExercise')}
          icon={Repeat}
          variant="secondary"
          isCompact
          onPress={onChooseExercise}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  exercise: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  playBadge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    padding: 6,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
