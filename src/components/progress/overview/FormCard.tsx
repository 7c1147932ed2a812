import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateFaultTrends } from '../../../domain/progress/faultTrends';
import type { ExerciseProgress } from '../../../domain/progress/progress';
import { hasMetric } from '../../../domain/progress/series';
import type { ExerciseEntry } from '../../../domain/progress/sessions';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { StatusMessage } from '../../common/StatusMessage';
import { MetricChart } from '../charts/MetricChart';
import { FaultTrendRow } from './FaultTrendRow';

interface FormCardProps {
  exercise: ExerciseProgress;
  /** The entries of `exercise` in the selected range. */
  entries: readonly ExerciseEntry[];
}

export function FormCard({ exercise, entries }: FormCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exerciseId } = exercise;
  const trends = useMemo(() => calculateFaultTrends(exerciseId, entries), [exerciseId, entries]);
  if (!hasMetric(exercise.entries, 'formScore')) {
    return (
      <Card>
        <StatusMessage
          icon={ScanLine}
          title={t('progress:form.emptyTitle')}
          message={t('progress:form.emptyMessage')}
        >
          <Button
            label={t('progress:form.startCameraSet')}
            variant="secondary"
            onPress={() => navigation.navigate('CameraSet', { exerciseId })}
          />
        </StatusMessage>
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="label" weight="semibold" color="textSecondary">
        {t('progress:form.chartTitle', { exercise: t(`catalogue:exercises.${exerciseId}.name`) })}
      </AppText>
      <MetricChart entries={entries} metric="formScore" />
      {trends.map((trend) => (
        <FaultTrendRow key={trend.rule.faultId} exerciseId={exerciseId} trend={trend} />
      ))}
      {trends.length === 0 && hasMetric(entries, 'formScore') && (
        <AppText variant="label" color="success">
          {t('progress:form.noFaults')}
        </AppText>
      )}
    </Card>
  );
}
