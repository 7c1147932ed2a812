import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateCalories } from '../../domain/training/calories';
import { AppText } from '../common/AppText';
import { HeroCard } from '../programs/HeroCard';

const EXERCISE_ID = 'jumping-jack';
const DURATION_MINUTES = 10;

/** Shows the effect of `bodyWeightKg` on a calorie estimate. Null uses the default body weight. */
export function CalorieExample({ bodyWeightKg }: { bodyWeightKg: number | null }): ReactElement {
  const { t } = useTranslation();
  const calories = estimateCalories([{ exerciseId: EXERCISE_ID }], DURATION_MINUTES * 60, bodyWeightKg);
  return (
    <HeroCard
      overline={t(`catalogue:exercises.${EXERCISE_ID}.name`)}
      title={t('common:amounts.calories', { value: Math.round(calories) })}
      exerciseId={EXERCISE_ID}
      color="warning"
      details={
        <AppText variant="label" color="textSecondary">
          {t('onboarding:bodyWeight.example', {
            duration: t('common:amounts.minutes', { value: DURATION_MINUTES }),
          })}
        </AppText>
      }
    />
  );
}
