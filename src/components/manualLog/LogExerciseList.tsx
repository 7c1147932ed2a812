import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { ManualLogValues } from '../../domain/training/manualLog';
import { useLogExercises } from '../../hooks/manualLog/useLogExercises';
import { useHistoryStore } from '../../store/historyStore';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { LogExerciseCard } from './LogExerciseCard';

export function LogExerciseList(): ReactElement {
  const { t } = useTranslation();
  const { exercises, addExercise, removeExercise } = useLogExercises();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sessionId = useWatch<ManualLogValues, 'sessionId'>({ name: 'sessionId' });
  const sessions = useHistoryStore((history) => history.sessions);
  const earlierSessions = useMemo(() => {
    const sessionIndex = sessions.findIndex(({ id }) => id === sessionId);
    return sessionIndex === -1 ? sessions : sessions.slice(0, sessionIndex);
  }, [sessions, sessionId]);

  function selectExercise(exerciseId: ExerciseId): void {
    setIsPickerOpen(false);
    addExercise(exerciseId);
  }

  const addButtonProps = {
    label: t('manualLog:addExercise'),
    icon: Plus,
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <>
      {exercises.map(({ id, exerciseId }, exerciseIndex) => (
        <LogExerciseCard
          key={id}
          exerciseId={exerciseId}
          exerciseIndex={exerciseIndex}
          earlierSessions={earlierSessions}
          onRemove={() => removeExercise(exerciseIndex)}
        />
      ))}
      {exercises.length === 0 ? (
        <StatusMessage
          icon={NotebookPen}
          title={t('manualLog:empty.title')}
          message={t('manualLog:empty.message')}
        >
          <Button {...addButtonProps} />
        </StatusMessage>
      ) : (
        <Button {...addButtonProps} variant="secondary" />
      )}
      <ExercisePicker
        isOpen={isPickerOpen}
        onSelect={selectExercise}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
