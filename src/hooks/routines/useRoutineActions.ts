import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Routine } from '../../domain/training/plan';
import { createCopyName } from '../../domain/training/routineForm';
import { createId } from '../../store/createId';
import { deleteRoutine, saveRoutine } from '../../store/routineStore';
import { showToast } from '../../store/toastStore';
import { useProGate } from '../pro/useProGate';
import { useStartWorkout } from '../workout/useStartWorkout';

interface RoutineActions {
  startRoutine(): void;
  editRoutine(): void;
  duplicateRoutine(): void;
  removeRoutine(): void;
}

/** After Pro ends, a saved routine can still be deleted, and run unless it has a Pro exercise. */
export function useRoutineActions(routine: Routine): RoutineActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requirePro } = useProGate();
  const startWorkout = useStartWorkout();

  function saveCopy(): void {
    const name = createCopyName(routine.name, (text) => t('routines:copyName', { name: text }));
    void saveRoutine({ id: createId(), name, items: routine.items, createdAt: new Date().toISOString() });
  }

  function removeRoutine(): void {
    void deleteRoutine(routine);
    showToast({
      message: t('routines:deleted'),
      action: { label: t('common:actions.undo'), onPress: () => void saveRoutine(routine) },
    });
  }

  return {
    startRoutine: () => startWorkout({ items: routine.items, routineName: routine.name }),
    editRoutine: () => navigation.navigate('RoutineBuilder', { routineId: routine.id }),
    duplicateRoutine: () => requirePro(saveCopy),
    removeRoutine,
  };
}
