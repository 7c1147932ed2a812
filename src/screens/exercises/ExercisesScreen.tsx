import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ExerciseDetail } from '../../components/exercises/ExerciseDetail';
import { ExerciseList } from '../../components/exercises/ExerciseList';
import { EXERCISES, type Exercise } from '../../domain/exercises/catalogue';
import { useProGate } from '../../hooks/pro/useProGate';
import { useIsTablet } from '../../hooks/useIsTablet';
import { createStylesHook } from '../../theme/useTheme';

export function ExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { requirePro } = useProGate();
  const [selectedExercise, setSelectedExercise] = useState(EXERCISES[0]);

  function openExercise(exercise: Exercise): void {
    if (!isTablet) navigation.navigate('ExerciseDetail', { exerciseId: exercise.id });
    else if (exercise.proOnly) requirePro(() => setSelectedExercise(exercise));
    else setSelectedExercise(exercise);
  }

  return (
    <Screen isScrollable={false} isWide={isTablet}>
      <View style={styles.panes}>
        <View style={isTablet ? styles.listPane : styles.fill}>
          <ScreenHeader title={t('common:tabs.Exercises')} />
          <ExerciseList selectedExercise={isTablet ? selectedExercise : undefined} onSelect={openExercise} />
        </View>
        {isTablet && (
          <View style={styles.fill}>
            <ExerciseDetail key={selectedExercise.id} exercise={selectedExercise} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '44%', maxWidth: 400, borderEndWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
}));
