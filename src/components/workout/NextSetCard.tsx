import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTarget } from '../../domain/training/plannedSets';
import { isFreeWorkout } from '../../domain/workout/workout';
import { formatTarget } from '../../i18n/formatTarget';
import { formatSetPosition } from '../../i18n/formatWorkout';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { PlacementDiagram } from '../cameraSet/PlacementDiagram';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import type { SetStepProps } from './stepProps';

type NextSetCardProps = Pick<SetStepProps, 'workout' | 'set' | 'onChooseExercise'>;

export function NextSetCard({ workout, set, onChooseExercise }: NextSetCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.exercise}>
        <ExerciseThumbnail exerciseId={set.exerciseId} size={76} />
        <View style={styles.text}>
          <AppText variant="caption" weight="semibold" color="accent">
            {t('workout:rest.upNext')}
          </AppText>
          <AppText variant="title">{t(`catalogue:exercises.${set.exerciseId}.name`)}</AppText>
          <View style={styles.details}>
            {getTarget(set) > 0 && <AppText weight="semibold">{formatTarget(set)}</AppText>}
            <AppText color="textSecondary">{formatSetPosition(workout)}</AppText>
          </View>
        </View>
      </View>
      <PlacementDiagram exerciseId={set.exerciseId} />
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
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
