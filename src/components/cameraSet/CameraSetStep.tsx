import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '../../hooks/cameraSet/useCameraPermission';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import type { SetStepProps } from '../workout/stepProps';
import { StepScreen } from '../workout/StepScreen';
import { LiveSet } from './LiveSet';

/** Shows the live set, or what to do when the camera is refused or fails. */
export function CameraSetStep(stepProps: SetStepProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const permissionStatus = useCameraPermission();
  const cameraPosition = useSettingsStore((settings) => settings.cameraPosition);
  const [error, setError] = useState<Error | null>(null);

  // Two cameras need not share a clock, so switching starts the set over.
  if (permissionStatus === 'granted' && !error)
    return <LiveSet key={cameraPosition} {...stepProps} onError={setError} />;

  const problem = error ? 'failure' : 'permission';
  return (
    <StepScreen {...stepProps}>
      <StatusMessage
        icon={CameraOff}
        title={t(`cameraSet:${problem}.title`)}
        message={t(`cameraSet:${problem}.message`)}
      >
        {error && <Button label={t('common:actions.retry')} onPress={() => setError(null)} />}
        {permissionStatus === 'denied' && (
          <Button label={t('common:actions.openSettings')} onPress={() => systemSettings.openAppSettings()} />
        )}
        <Button
          label={t('common:actions.logManually')}
          variant="secondary"
          onPress={() => dispatchWorkoutAction({ type: 'select-input', isManual: true })}
        />
      </StatusMessage>
    </StepScreen>
  );
}
