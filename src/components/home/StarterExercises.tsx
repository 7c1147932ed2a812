import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../common/Section';
import { ExerciseTiles } from '../exercises/ExerciseTiles';

const STARTER_EXERCISE_IDS = ['lunge', 'push-up', 'jumping-jack'] as const;

/** Replaces the recent workouts until there is one. */
export function StarterExercises(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('home:firstSet')}>
      <ExerciseTiles
        exerciseIds={STARTER_EXERCISE_IDS}
        onSelect={(exerciseId) => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
    </Section>
  );
}
