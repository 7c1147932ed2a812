import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';

import { quizAnswersSchema } from '../domain/training/quiz';
import { createPersistedStore } from './persistence/createPersistedStore';
import { useProfileStore } from './profileStore';

const onboardingSchema = z.object({
  /** True once the disclaimer is accepted and the quiz is finished or skipped. */
  isFinished: z.boolean(),
  quizAnswers: quizAnswersSchema.nullable(),
});

export const useOnboardingStore = createPersistedStore('onboarding', onboardingSchema, {
  isFinished: false,
  quizAnswers: null,
});

/** Selects the region's weight unit for a new profile. `updatedAt` stays null, so a backup's unit wins a merge. */
export async function applyRegionalUnit(): Promise<void> {
  if (useProfileStore.getState().updatedAt !== null) return;
  await useProfileStore.saveState({ units: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg' });
}

export function finishOnboarding(): Promise<void> {
  return useOnboardingStore.saveState({ isFinished: true });
}

/** True from `finishOnboardingWithSignIn` until the main navigator has opened sign-in. */
export const useSignInRequestStore = create(() => ({ isSignInRequested: false }));

/** Omits the quiz, whose program would replace the one in the account's backup. */
export function finishOnboardingWithSignIn(): Promise<void> {
  useSignInRequestStore.setState({ isSignInRequested: true });
  return finishOnboarding();
}
