import type { Slug } from 'react-native-body-highlighter';

import type { MuscleId } from '../../domain/exercises/types';

/** The muscles that colour each region of the body drawing. */
export const MUSCLES_BY_REGION: Record<Slug, MuscleId[]> = {
  chest: ['chest'],
  deltoids: ['frontDeltoid', 'sideDeltoid', 'rearDeltoid'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearm: ['forearms'],
  trapezius: ['traps'],
  'upper-back': ['lats', 'upperBack'],
  'lower-back': ['lowerBack'],
  abs: ['abs'],
  obliques: ['obliques', 'serratus'],
  gluteal: ['glutes', 'abductors'],
  quadriceps: ['quadriceps'],
  hamstring: ['hamstrings'],
  adductors: ['adductors', 'hipFlexors'],
  calves: ['calves'],
  ankles: [],
  feet: [],
  hair: [],
  hands: [],
  head: [],
  knees: [],
  neck: [],
  tibialis: [],
};
