import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { getCurrentSet, listRecords, type Workout } from '../../domain/workout/workout';
import { usePlayerLifecycle } from '../../hooks/workout/usePlayerLifecycle';
import { dispatchWorkoutAction, useWorkoutStore } from '../../store/workoutStore';
import { CameraSetStep } from '../cameraSet/CameraSetStep';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { SetSummary } from '../setSummary/SetSummary';
import { ChooseExerciseStep } from './ChooseExerciseStep';
import { ManualSetStep } from './ManualSetStep';
import { RestStep } from './RestStep';
import type { StepProps } from './stepProps';
import { WorkoutSheet, type SheetPage } from './WorkoutSheet';

function CurrentStep(props: StepProps): ReactElement | null {
  const { phase, isManual, setIndex } = props.workout;
  const set = getCurrentSet(props.workout);
  if (phase.name === 'complete') return null;
  if (!set) return <ChooseExerciseStep {...props} />;
  if (phase.name === 'rest') return <RestStep {...props} set={set} rest={phase} />;
  if (phase.name === 'review' && set.record)
    return <SetSummary {...props} record={set.record} reps={phase.reps} />;
  const SetStep = isManual ? ManualSetStep : CameraSetStep;
  return <SetStep key={`${setIndex}-${set.exerciseId}`} {...props} set={set} />;
}

/** Runs a program day, a routine or a free workout. */
export function WorkoutPlayer({ workout }: { workout: Workout }): ReactElement {
  const navigation = useNavigation();
  const { isPlaying } = usePlayerLifecycle(workout);
  const [sheetPage, setSheetPage] = useState<SheetPage | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(workout.sets.length === 0);

  function selectExercise(exerciseId: ExerciseId): void {
    setIsPickerOpen(false);
    dispatchWorkoutAction({ type: 'select-exercise', exerciseId });
  }

  function closePicker(): void {
    setIsPickerOpen(false);
    if (workout.sets.length === 0) navigation.goBack();
  }

  function closePlayer(): void {
    // Closing a live set finishes it first, so the `workout` prop can be one action behind.
    const latestWorkout = useWorkoutStore.getState().workout ?? workout;
    if (listRecords(latestWorkout).length > 0) setSheetPage('exit');
    else navigation.goBack();
  }

  return (
    <>
      <CurrentStep
        workout={workout}
        isActive={isPlaying && sheetPage === null && !isPickerOpen}
        onClose={closePlayer}
        onOpenOptions={() => setSheetPage('options')}
        onOpenInstructions={() => setSheetPage('instructions')}
        onChooseExercise={() => setIsPickerOpen(true)}
      />
      <WorkoutSheet workout={workout} page={sheetPage} onChangePage={setSheetPage} />
      <ExercisePicker isOpen={isPickerOpen} onSelect={selectExercise} onClose={closePicker} />
    </>
  );
}
