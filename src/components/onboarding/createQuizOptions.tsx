import i18next from 'i18next';

import { DAYS_PER_WEEK } from '../../domain/progress/calendar';
import { GOALS } from '../../domain/training/programs/types';
import {
  QUIZ_DAYS_PER_WEEK,
  QUIZ_EQUIPMENT,
  QUIZ_LEVELS,
  type QuizAnswers,
} from '../../domain/training/quiz';
import { formatNumber } from '../../i18n/format';
import { AppText } from '../common/AppText';
import { RingMeter } from '../common/RingMeter';
import { CoverArtwork } from '../programs/CoverArtwork';
import { GOAL_COLOR_NAMES } from '../programs/goalAppearance';
import type { OptionContent } from './OptionCard';

const RING_SIZE = 56;
const GOAL_EXERCISE_IDS = {
  fitness: 'lunge',
  strength: 'biceps-curl',
  cardio: 'high-knees',
  core: 'sit-up',
} as const;
const LEVEL_EXERCISE_IDS = {
  beginner: 'knee-push-up',
  intermediate: 'push-up',
  advanced: 'pull-up',
} as const;
const EQUIPMENT_EXERCISE_IDS = { none: 'squat', dumbbells: 'lateral-raise' } as const;

type QuizOptions = { [Question in keyof QuizAnswers]: (OptionContent & { value: QuizAnswers[Question] })[] };

export function createQuizOptions(): QuizOptions {
  return {
    goal: GOALS.map((value) => ({
      value,
      title: i18next.t(`onboarding:quiz.goal.${value}.title`),
      description: i18next.t(`onboarding:quiz.goal.${value}.description`),
      renderIllustration: (size) => (
        <CoverArtwork exerciseId={GOAL_EXERCISE_IDS[value]} size={size} color={GOAL_COLOR_NAMES[value]} />
      ),
    })),
    level: QUIZ_LEVELS.map((value) => ({
      value,
      title: i18next.t(`onboarding:quiz.level.${value}.title`),
      description: i18next.t(`onboarding:quiz.level.${value}.description`),
      renderIllustration: (size) => <CoverArtwork exerciseId={LEVEL_EXERCISE_IDS[value]} size={size} />,
    })),
    daysPerWeek: QUIZ_DAYS_PER_WEEK.map((value) => ({
      value,
      title: i18next.t('programs:amounts.daysPerWeek', { count: value }),
      description: i18next.t(`onboarding:quiz.daysPerWeek.descriptions.${value}`),
      renderIllustration: () => (
        <RingMeter fraction={value / DAYS_PER_WEEK} size={RING_SIZE}>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {formatNumber(value)}
          </AppText>
        </RingMeter>
      ),
    })),
    equipment: QUIZ_EQUIPMENT.map((value) => ({
      value,
      title: i18next.t(`catalogue:equipment.${value}`),
      description: i18next.t(`onboarding:quiz.equipment.descriptions.${value}`),
      renderIllustration: (size) => <CoverArtwork exerciseId={EQUIPMENT_EXERCISE_IDS[value]} size={size} />,
    })),
  };
}
