import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ExerciseDetail } from '../../components/exercises/ExerciseDetail';
import { ProGate } from '../../components/pro/ProGate';
import { getExercise, isExerciseId } from '../../domain/exercises/catalogue';
import type { RootScreenProps } from '../../navigation/types';

export function ExerciseDetailScreen({ route, navigation }: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId, faultId } = route.params;

  // A deep link can carry any text.
  if (!isExerciseId(exerciseId)) {
    return (
      <Screen navigationButton="back">
        <StatusMessage
          icon={SearchX}
          title={t('library:notFound.title')}
          message={t('library:notFound.message')}
        >
          <Button
            label={t('library:notFound.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Exercises' })}
          />
        </StatusMessage>
      </Screen>
    );
  }
  const exercise = getExercise(exerciseId);
  return (
    <ProGate key={`${exerciseId}/${faultId}`} isRequired={exercise.proOnly}>
      <Screen isScrollable={false}>
        <ExerciseDetail exercise={exercise} initialFaultId={faultId} hasBackButton />
      </Screen>
    </ProGate>
  );
}
