import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetRecord } from '../../domain/training/session';
import { getRecordCount } from '../../domain/workout/workout';
import { formatSetCount } from '../../i18n/formatWorkout';
import { editSetRecord } from '../../store/workoutStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeightField } from './WeightField';

export function LastSetCard({ record }: { record: SetRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: spacing.xs }}>
      <AppText variant="caption" color="textSecondary">
        {t('workout:rest.lastSet', {
          exercise: t(`catalogue:exercises.${record.exerciseId}.name`),
          amount: formatSetCount(record.exerciseId, getRecordCount(record)),
        })}
      </AppText>
      <WeightField
        initialWeightKg={record.weightKg}
        onChange={(weightKg) => editSetRecord(record.id, { weightKg })}
      />
    </Card>
  );
}
