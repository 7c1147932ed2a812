import { findFormRule, type ExerciseId } from '../exercises/catalogue';
import type { FormMessageId } from '../exercises/faults';
import { groupItems } from '../progress/collections';
import { listRecordHistory } from '../progress/records';
import { groupEntriesByExercise, groupSetsByExercise } from '../progress/sessions';
import { calculateMeanFormScore } from '../progress/totals';
import type { Session, SetRecord } from '../training/session';

/** Comparisons are made here, because a small language model makes them unreliably. */
export interface ExerciseFacts {
  exerciseId: ExerciseId;
  sets: SetRecord[];
  formScore: number | null;
  hasImprovedForm: boolean;
  hasNewRecord: boolean;
  /** The message of the fault that the most sets had. */
  topFixId: FormMessageId | null;
}

function findTopFixId(exerciseId: ExerciseId, sets: readonly SetRecord[]): FormMessageId | null {
  const rules = sets.flatMap((set) => set.cues).flatMap((faultId) => findFormRule(exerciseId, faultId) ?? []);
  const ruleGroups = [...groupItems(rules, (rule) => rule.messageId).values()];
  return ruleGroups.sort((a, b) => b.length - a.length).at(0)?.[0].messageId ?? null;
}

/** Returns the facts of each exercise of `session`. `sessions` is the history, which includes it. */
export function collectWorkoutFacts(session: Session, sessions: readonly Session[]): ExerciseFacts[] {
  const entriesByExercise = groupEntriesByExercise(sessions);
  return [...groupSetsByExercise(session.sets)].map(([exerciseId, sets]) => {
    const entries = entriesByExercise.get(exerciseId) ?? [];
    const entryIndex = entries.findIndex((entry) => entry.sessionId === session.id);
    const previousScore = entryIndex > 0 ? calculateMeanFormScore(entries[entryIndex - 1].sets) : null;
    const formScore = calculateMeanFormScore(sets);
    return {
      exerciseId,
      sets,
      formScore,
      hasImprovedForm: formScore !== null && previousScore !== null && formScore > previousScore,
      hasNewRecord: listRecordHistory(entries).some(
        (record) => record.sessionId === session.id && record.previousValue !== null,
      ),
      topFixId: findTopFixId(exerciseId, sets),
    };
  });
}
