import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../../domain/exercises/catalogue';
import type { ExerciseProgress } from '../../../domain/progress/progress';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useTheme } from '../../../theme/useTheme';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { PressableScale } from '../../common/PressableScale';
import { Sheet } from '../../common/Sheet';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ExerciseHeading } from '../ExerciseHeading';

interface TrainedExercisePickerProps {
  exercise: ExerciseProgress;
  onSelect(exerciseId: ExerciseId): void;
}

/** Chooses among the exercises in history. It has no Pro gate, because history stays available without Pro. */
export function TrainedExercisePicker({ exercise, onSelect }: TrainedExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exercises } = useProgress();
  const [isOpen, setIsOpen] = useState(false);

  function selectExercise(exerciseId: ExerciseId): void {
    setIsOpen(false);
    onSelect(exerciseId);
  }

  return (
    <>
      <PressableScale
        testID="trend-exercise"
        accessibilityLabel={t('progress:chart.changeExercise', {
          exercise: t(`catalogue:exercises.${exercise.exerciseId}.name`),
        })}
        onPress={() => setIsOpen(true)}
      >
        <ExerciseHeading
          exerciseId={exercise.exerciseId}
          subtitle={t('progress:workoutCount', { count: exercise.entries.length })}
          trailing={<ChevronsUpDown size={20} color={colors.accent} />}
        />
      </PressableScale>
      <Sheet isOpen={isOpen} title={t('progress:chart.chooseExercise')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {exercises.map(({ exerciseId, entries }) => (
            <ListRow
              key={exerciseId}
              title={t(`catalogue:exercises.${exerciseId}.name`)}
              subtitle={t('progress:workoutCount', { count: entries.length })}
              leading={<ExerciseThumbnail exerciseId={exerciseId} size={44} />}
              isSelected={exerciseId === exercise.exerciseId}
              trailing={exerciseId === exercise.exerciseId && <Check size={20} color={colors.accent} />}
              onPress={() => selectExercise(exerciseId)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
