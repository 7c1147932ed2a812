import { z } from 'zod';

import { quizAnswersSchema } from '../domain/training/quiz';
import { createPersistedStore } from './persistence/createPersistedStore';

const onboardingSchema = z.object({
  /** True once the disclaimer is accepted and the quiz is finished or skipped. */
  isFinished: z.boolean(),
  quizAnswers: quizAnswersSchema.nullable(),
});

export const useOnboardingStore = createPersistedStore('onboarding', onboardingSchema, {
  isFinished: false,
  quizAnswers: null,
});

export function finishOnboarding(): Promise<void> {
  return useOnboardingStore.saveState({ isFinished: true });
}
