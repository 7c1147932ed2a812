import PencilLine from 'lucide-react-native/icons/pencil-line';
import Play from 'lucide-react-native/icons/play';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSetStarted, type CameraSetView } from '../../domain/cameraSet/cameraSetView';
import { useSettingsStore } from '../../store/settingsStore';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { CameraButton, CameraIconButton } from './CameraButtons';

interface SetActionsProps {
  view: CameraSetView;
  onStart(): void;
  onDone(): void;
}

function switchCamera(): void {
  const { cameraPosition } = useSettingsStore.getState();
  void useSettingsStore.saveState({ cameraPosition: cameraPosition === 'front' ? 'back' : 'front' });
}

export function SetActions({ view, onStart, onDone }: SetActionsProps): ReactElement {
  const { t } = useTranslation();
  if (hasSetStarted(view))
    return (
      <>
        {view.stage === 'framing' && (
          <CameraIconButton
            icon={Play}
            isLarge
            accessibilityLabel={t('cameraSet:startNow')}
            onPress={onStart}
          />
        )}
        <CameraButton label={t('common:actions.done')} onPress={onDone} />
      </>
    );
  return (
    <>
      <CameraIconButton
        icon={PencilLine}
        isLarge
        accessibilityLabel={t('common:actions.logManually')}
        onPress={() => dispatchWorkoutAction({ type: 'select-input', isManual: true })}
      />
      <CameraButton label={t('cameraSet:startNow')} onPress={onStart} />
      <CameraIconButton
        icon={SwitchCamera}
        isLarge
        accessibilityLabel={t('cameraSet:switchCamera')}
        onPress={switchCamera}
      />
    </>
  );
}
