import i18next from 'i18next';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Mountain from 'lucide-react-native/icons/mountain';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';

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
import { IconTile } from '../common/IconTile';
import { RingMeter } from '../common/RingMeter';
import { GOAL_APPEARANCE } from '../programs/goalAppearance';
import type { OptionContent } from './OptionCard';

const ILLUSTRATION_SIZE = 52;
const LEVEL_ICONS = { beginner: Sprout, intermediate: TrendingUp, advanced: Mountain };
const EQUIPMENT_ICONS = { none: PersonStanding, dumbbells: Dumbbell };

type QuizOptions = { [Question in keyof QuizAnswers]: (OptionContent & { value: QuizAnswers[Question] })[] };

export function createQuizOptions(): QuizOptions {
  return {
    goal: GOALS.map((value) => ({
      value,
      title: i18next.t(`onboarding:quiz.goal.${value}.title`),
      description: i18next.t(`onboarding:quiz.goal.${value}.description`),
      illustration: <IconTile {...GOAL_APPEARANCE[value]} size={ILLUSTRATION_SIZE} />,
    })),
    level: QUIZ_LEVELS.map((value) => ({
      value,
      title: i18next.t(`onboarding:quiz.level.${value}.title`),
      description: i18next.t(`onboarding:quiz.level.${value}.description`),
      illustration: <IconTile icon={LEVEL_ICONS[value]} size={ILLUSTRATION_SIZE} />,
    })),
    daysPerWeek: QUIZ_DAYS_PER_WEEK.map((value) => ({
      value,
      title: i18next.t('programs:amounts.daysPerWeek', { count: value }),
      description: i18next.t(`onboarding:quiz.daysPerWeek.descriptions.${value}`),
      illustration: (
        <RingMeter fraction={value / DAYS_PER_WEEK} size={ILLUSTRATION_SIZE}>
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
      illustration: <IconTile icon={EQUIPMENT_ICONS[value]} size={ILLUSTRATION_SIZE} />,
    })),
  };
}
