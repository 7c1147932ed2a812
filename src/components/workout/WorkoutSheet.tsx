import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutAction } from '../../domain/workout/reduceWorkout';
import { getCurrentSet, type Workout } from '../../domain/workout/workout';
import { discardWorkout, dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ExerciseInstructions } from './ExerciseInstructions';
import { WorkoutOptions } from './WorkoutOptions';

export type SheetPage = 'options' | 'instructions' | 'exit' | 'discard';

interface WorkoutSheetProps {
  workout: Workout;
  page: SheetPage | null;
  onChangePage(page: SheetPage | null): void;
}

/** The player's one sheet. It also stays open for as long as the workout is paused. */
export function WorkoutSheet({ workout, page, onChangePage }: WorkoutSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = workout.pausedAtMs === null ? page : 'paused';
  if (!content) return null;

  function applyAction(action: WorkoutAction): void {
    onChangePage(null);
    dispatchWorkoutAction(action);
  }

  function leavePlayer(): void {
    onChangePage(null);
    navigation.goBack();
  }

  const returnToWorkout = (): void => applyAction({ type: 'resume' });
  if (content === 'instructions') {
    const set = getCurrentSet(workout);
    if (!set) return null;
    return (
      <Sheet isOpen title={t(`catalogue:exercises.${set.exerciseId}.name`)} onClose={returnToWorkout}>
        <ExerciseInstructions exerciseId={set.exerciseId} onClose={returnToWorkout} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={t(`workout:${content}.title`)}
      message={content === 'options' ? undefined : t(`workout:${content}.message`)}
      onClose={returnToWorkout}
    >
      {content === 'options' && <WorkoutOptions workout={workout} onAction={applyAction} />}
      {content === 'paused' && <Button label={t('workout:resume')} icon={Play} onPress={returnToWorkout} />}
      {content === 'exit' && (
        <>
          <Button label={t('workout:finish')} onPress={() => applyAction({ type: 'finish' })} />
          <Button label={t('workout:exit.later')} variant="secondary" onPress={leavePlayer} />
          <Button
            label={t('workout:discard.action')}
            variant="destructive"
            onPress={() => onChangePage('discard')}
          />
        </>
      )}
      {content === 'discard' && (
        <>
          <Button label={t('workout:discard.action')} variant="destructive" onPress={discardWorkout} />
          <Button label={t('common:actions.cancel')} variant="text" onPress={returnToWorkout} />
        </>
      )}
    </Sheet>
  );
}
