import { z } from 'zod';

import { PROGRAMS, type Program } from './programs/catalogue';
import { GOALS } from './programs/types';

export const QUIZ_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const QUIZ_DAYS_PER_WEEK = [2, 3, 4, 5] as const;
export const QUIZ_EQUIPMENT = ['none', 'dumbbells'] as const;

export const quizAnswersSchema = z.object({
  goal: z.enum(GOALS),
  level: z.enum(QUIZ_LEVELS),
  daysPerWeek: z.literal(QUIZ_DAYS_PER_WEEK),
  equipment: z.enum(QUIZ_EQUIPMENT),
});

export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

const PROGRAM_LEVELS_BY_ANSWER = {
  beginner: { ideal: 1, max: 2 },
  intermediate: { ideal: 3, max: 3 },
  advanced: { ideal: 4, max: 5 },
};

const PENALTIES = { secondaryGoal: 4, perSquaredLevel: 3, perUnusedDay: 4, unusedDumbbells: 3 };

function isEligible(program: Program, answers: QuizAnswers): boolean {
  return (
    !program.proOnly &&
    program.goals.includes(answers.goal) &&
    program.level <= PROGRAM_LEVELS_BY_ANSWER[answers.level].max &&
    program.daysPerWeek <= answers.daysPerWeek &&
    program.equipment.every((equipmentId) => equipmentId === answers.equipment)
  );
}

/** Returns the program's level minus the ideal level for `answers`. */
export function calculateLevelOffset(program: Program, answers: QuizAnswers): number {
  return program.level - PROGRAM_LEVELS_BY_ANSWER[answers.level].ideal;
}

function calculatePenalty(program: Program, answers: QuizAnswers): number {
  const hasUnusedDumbbells = answers.equipment === 'dumbbells' && program.equipment.length === 0;
  return (
    (program.goals[0] === answers.goal ? 0 : PENALTIES.secondaryGoal) +
    calculateLevelOffset(program, answers) ** 2 * PENALTIES.perSquaredLevel +
    (answers.daysPerWeek - program.daysPerWeek) * PENALTIES.perUnusedDay +
    (hasUnusedDumbbells ? PENALTIES.unusedDumbbells : 0)
  );
}

/** Returns the closest free program that serves the goal and needs no more days or equipment than given. */
export function suggestProgram(answers: QuizAnswers): Program {
  return PROGRAMS.filter((program) => isEligible(program, answers)).reduce((best, program) =>
    calculatePenalty(program, answers) < calculatePenalty(best, answers) ? program : best,
  );
}
