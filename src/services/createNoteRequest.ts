import i18next from 'i18next';

import type { NoteLanguage } from '../domain/integrations/noteLanguages';
import type { ExerciseFacts } from '../domain/integrations/workoutFacts';
import { findBestValue } from '../domain/progress/records';
import { calculateSetTotals } from '../domain/progress/totals';
import type { WeightUnit } from '../domain/training/weight';
import { formatWeight } from '../i18n/format';
import type { TextRequest } from './languageModel';

/** One exercise as the model reads it. A field that does not apply is left out. */
export interface PromptExercise {
  exercise: string;
  sets: number;
  totalReps?: number;
  totalHoldSeconds?: number;
  heaviestWeight?: string;
  formScoreOutOf100?: number;
  formBetterThanLastTime?: true;
  newPersonalRecord?: true;
  tipForNextTime?: string;
}

function describeExercise(facts: ExerciseFacts, unit: WeightUnit): PromptExercise {
  const { reps, holdSeconds } = calculateSetTotals(facts.sets);
  const maxWeightKg = findBestValue(facts.sets, 'maxWeight');
  return {
    exercise: i18next.t(`catalogue:exercises.${facts.exerciseId}.name`),
    sets: facts.sets.length,
    totalReps: reps || undefined,
    totalHoldSeconds: holdSeconds || undefined,
    heaviestWeight: maxWeightKg > 0 ? formatWeight(maxWeightKg, unit) : undefined,
    formScoreOutOf100: facts.formScore ?? undefined,
    formBetterThanLastTime: facts.hasImprovedForm || undefined,
    newPersonalRecord: facts.hasNewRecord || undefined,
    tipForNextTime: facts.topFixId ? i18next.t(`coaching:messages.${facts.topFixId}.fix`) : undefined,
  };
}

/** The prompt holds no text that the user typed. It omits heart rate and body weight, since notes go to iCloud. */
export function createNoteRequest(
  facts: readonly ExerciseFacts[],
  unit: WeightUnit,
  language: NoteLanguage,
): TextRequest {
  const instructions = [
    'You are a calm, encouraging strength coach. The prompt lists the exercises of a finished workout.',
    'Write a note of two short sentences to the person who did it.',
    'First, praise one result. Prefer a new personal record or better form.',
    'Then give one thing to focus on next time. Use a tipForNextTime if there is one.',
    'Use only the listed facts and numbers. Do not judge form if there is no form score.',
    'DO NOT give medical advice. DO NOT mention pain, injury, diet or body weight.',
    'Use plain text, without a greeting, a list or emoji.',
    `You MUST respond in ${language.name}.`,
  ];
  return {
    instructions: instructions.join('\n'),
    prompt: JSON.stringify(facts.map((exerciseFacts) => describeExercise(exerciseFacts, unit))),
  };
}
