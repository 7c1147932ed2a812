import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import {
  countUncheckedRows,
  createManualSession,
  editSession,
  removeUncheckedRows,
  type ManualLogValues,
} from '../../domain/training/manualLog';
import type { Session } from '../../domain/training/session';
import { getDeviceId } from '../../store/deviceStore';
import { saveSession } from '../../store/historyStore';
import { clearDraft, useManualLogDraftStore } from '../../store/manualLogDraftStore';
import { useProfileStore } from '../../store/profileStore';
import { hideToast } from '../../store/toastStore';
import { saveFinishedSession } from '../../store/workoutStore';
import { createNewLogValues, createValuesFromSession, findUnfinishedDraft } from './createLogValues';

export interface ManualLogOptions {
  /** The session to edit. Without it the form logs a new one. */
  original?: Session;
  initialExerciseId?: ExerciseId;
  /** YYYY-MM-DD. The default is today. */
  initialDate?: string;
}

interface ManualLog {
  form: UseFormReturn<ManualLogValues>;
  isRestored: boolean;
  hasChanges: boolean;
  isSaved: boolean;
  /** Above 0 while finishing waits for a decision about the unchecked rows. */
  uncheckedRowCount: number;
  finishLog(): void;
  saveAllRows(): void;
  saveCheckedRows(): void;
  cancelFinish(): void;
  discardLog(): void;
}

async function storeLog(values: ManualLogValues, original: Session | undefined): Promise<void> {
  if (original) return saveSession(editSession(original, values));
  const context = {
    nowMs: Date.now(),
    deviceId: getDeviceId(),
    bodyWeightKg: useProfileStore.getState().weightKg,
  };
  // The session id is part of the form, so a repeated submit adds one session.
  await saveFinishedSession(createManualSession(values, context));
  await clearDraft(values.sessionId);
}

export function useManualLog({ original, initialExerciseId, initialDate }: ManualLogOptions): ManualLog {
  const isNew = original === undefined;
  const [isRestored] = useState(() => isNew && findUnfinishedDraft() !== null);
  const [defaultValues] = useState(() =>
    original ? createValuesFromSession(original) : createNewLogValues(initialExerciseId, initialDate),
  );
  const form = useForm<ManualLogValues>({ defaultValues });
  const [isSaved, setIsSaved] = useState(false);
  const [uncheckedRowCount, setUncheckedRowCount] = useState(0);

  useEffect(() => {
    if (!isNew || isSaved) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        void useManualLogDraftStore.saveState({ draft: values.exercises.length > 0 ? values : null }),
    });
  }, [form, isNew, isSaved]);

  function saveValues(values: ManualLogValues): void {
    hideToast();
    void storeLog(values, original);
    setUncheckedRowCount(0);
    setIsSaved(true);
  }

  function submitValues(values: ManualLogValues): void {
    Keyboard.dismiss();
    const rowCount = countUncheckedRows(values);
    if (rowCount === 0) saveValues(values);
    else setUncheckedRowCount(rowCount);
  }

  function discardLog(): void {
    hideToast();
    void clearDraft(defaultValues.sessionId);
  }

  return {
    form,
    isRestored,
    hasChanges: form.formState.isDirty || isRestored,
    isSaved,
    uncheckedRowCount,
    finishLog: () => void form.handleSubmit(submitValues)(),
    saveAllRows: () => saveValues(form.getValues()),
    saveCheckedRows: () => saveValues(removeUncheckedRows(form.getValues())),
    cancelFinish: () => setUncheckedRowCount(0),
    discardLog,
  };
}
