import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlannedSet } from '../../domain/training/plan';
import { groupSetsByTarget } from '../../domain/training/plannedSets';
import { formatTarget } from '../../i18n/formatTarget';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

/** Lists a workout's exercises with their sets and targets. A row opens the exercise. */
export function PlanExercises({ items }: { items: readonly PlannedSet[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.list}>
      {groupSetsByTarget(items).map(({ plannedSet, setCount }, index) => {
        const { exerciseId } = plannedSet;
        const name = t(`catalogue:exercises.${exerciseId}.name`);
        const sets = t('programs:amounts.setsOfTarget', { setCount, target: formatTarget(plannedSet) });
        return (
          <PressableScale
            key={index}
            accessibilityLabel={`${name}, ${sets}`}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
            style={styles.row}
          >
            <ExerciseThumbnail exerciseId={exerciseId} size={MIN_TOUCH_SIZE} />
            <AppText weight="medium" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="label" color="textSecondary" style={styles.sets}>
              {sets}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  sets: { maxWidth: '40%' },
});
