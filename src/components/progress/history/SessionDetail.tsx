import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateTotals, convertToMinutes } from '../../../domain/progress/totals';
import type { Session } from '../../../domain/training/session';
import { convertFromKg } from '../../../domain/training/weight';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { getScoreColorName } from '../../../theme/scoreColor';
import { Card } from '../../common/Card';
import { Section } from '../../common/Section';
import { CoachingNote } from '../../workoutSummary/CoachingNote';
import { MuscleSection } from '../MuscleSection';
import { SessionExercises } from '../SessionExercises';
import { StatGrid } from '../StatGrid';

export function SessionDetail({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const { reps, volumeKg, formScore } = calculateTotals([session]);
  const minutes = convertToMinutes(session.durationSeconds);
  const stats = [
    { label: t('workoutSummary:totals.minutes', { count: minutes }), value: minutes },
    { label: t('progress:totals.calories'), value: session.calories },
    { label: t('common:labels.formScore'), value: formScore, color: getScoreColorName(formScore ?? 0) },
    { label: t('workoutSummary:totals.reps', { count: reps }), value: reps > 0 ? reps : null },
    {
      label: t('progress:totals.volume', { unit: t(`common:units.${unit}`) }),
      value: volumeKg > 0 ? convertFromKg(volumeKg, unit) : null,
    },
    { label: t('progress:totals.heartRate'), value: session.avgHeartRate ?? null },
  ];
  return (
    <>
      <Card>
        <StatGrid stats={stats} />
      </Card>
      <CoachingNote note={session.note} />
      <Section title={t('progress:session.exercises')}>
        <SessionExercises session={session} />
      </Section>
      <MuscleSection sets={session.sets} />
    </>
  );
}
