import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveSet } from '../../components/cameraSet/LiveSet';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SetSummary } from '../../components/setSummary/SetSummary';
import { getExercise } from '../../domain/exercises/catalogue';
import type { SetResult } from '../../domain/tracking/types';
import { useCameraPermission } from '../../hooks/cameraSet/useCameraPermission';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { saveSingleSet } from '../../store/saveSingleSet';

export function CameraSetScreen({ route, navigation }: RootScreenProps<'CameraSet'>): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const exercise = getExercise(exerciseId);
  const { systemSettings } = useServices();
  const permissionStatus = useCameraPermission();
  const [error, setError] = useState<Error | null>(null);
  const [result, setResult] = useState<SetResult | null>(null);

  function finishSet(finalResult: SetResult): void {
    const { repCount, holdSeconds, formScore, faultIds, durationMs } = finalResult;
    const set = {
      exerciseId,
      reps: repCount,
      seconds: Math.floor(holdSeconds),
      weightKg: null,
      formScore,
      cues: faultIds,
    };
    if (set.reps + set.seconds > 0) void saveSingleSet(set, 'camera', Math.round(durationMs / 1000));
    setResult(finalResult);
  }

  if (result)
    return <SetSummary exercise={exercise} result={result} onContinue={() => navigation.goBack()} />;
  if (permissionStatus === 'granted' && !error)
    return <LiveSet exercise={exercise} onFinish={finishSet} onError={setError} />;

  const problem = error ? 'failure' : 'permission';
  return (
    <Screen navigationButton="close">
      <StatusMessage
        icon={CameraOff}
        title={t(`cameraSet:${problem}.title`)}
        message={t(`cameraSet:${problem}.message`)}
      >
        {error ? (
          <Button label={t('common:actions.retry')} onPress={() => setError(null)} />
        ) : (
          <Button label={t('common:actions.openSettings')} onPress={() => systemSettings.openAppSettings()} />
        )}
        <Button
          label={t('common:actions.logManually')}
          variant="secondary"
          onPress={() => navigation.replace('ManualLog', { exerciseId })}
        />
      </StatusMessage>
    </Screen>
  );
}
