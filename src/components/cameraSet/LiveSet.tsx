import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasSetStarted } from '../../domain/cameraSet/cameraSetView';
import { getExercise } from '../../domain/exercises/catalogue';
import { getTarget } from '../../domain/training/plannedSets';
import { useCameraSet } from '../../hooks/cameraSet/useCameraSet';
import { useSpeakOnMount } from '../../hooks/workout/useCoachVoice';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { formatSetInstructions, formatSetPosition } from '../../i18n/formatWorkout';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { ErrorBoundary } from '../common/ErrorBoundary';
import type { SetStepProps } from '../workout/stepProps';
import { CameraHeader } from './CameraHeader';
import { CAMERA_COLORS } from './cameraTheme';
import { CueBanner } from './CueBanner';
import { FramingOutline } from './FramingOutline';
import { LiveCount } from './LiveCount';
import { LiveSetLayout } from './LiveSetLayout';
import { PlacementGuide } from './PlacementGuide';
import { RangeMeter } from './RangeMeter';
import { SetActions } from './SetActions';
import { SkeletonOverlay } from './SkeletonOverlay';

interface LiveSetProps extends SetStepProps {
  onError(error: Error): void;
}

export function LiveSet({
  workout,
  set,
  isActive,
  onClose,
  onOpenOptions,
  onOpenInstructions,
  onError,
}: LiveSetProps): ReactElement {
  const { t } = useTranslation();
  const { PoseCamera } = useServices().camera;
  const cameraPosition = useSettingsStore((settings) => settings.cameraPosition);
  const hasOverlay = useSettingsStore((settings) => settings.overlay);
  const isLandscape = useIsLandscape();
  const exercise = getExercise(set.exerciseId);
  const target = getTarget(set);
  const isHold = exercise.mode === 'hold';
  const cameraSet = useCameraSet({ workoutId: workout.id, exercise, target, isActive });
  const { view, finishSetIfCounted } = cameraSet;
  useSpeakOnMount(formatSetInstructions(set));

  const handleError = useCallback(
    (error: Error) => {
      finishSetIfCounted();
      onError(error);
    },
    [finishSetIfCounted, onError],
  );

  function closeSet(): void {
    finishSetIfCounted();
    onClose();
  }

  const actions = <SetActions view={view} onStart={cameraSet.startCountdown} onDone={cameraSet.finishSet} />;
  const isRunning = view.stage === 'running';
  const isFloorExercise = exercise.placement.orientation === 'landscape';
  const hasActionsInPanel = isRunning && !isLandscape && !isFloorExercise;
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ErrorBoundary onError={handleError} renderFallback={() => null}>
        <PoseCamera
          position={cameraPosition}
          isActive={isActive}
          recorderRef={cameraSet.attachRecorder}
          onPoseFrame={cameraSet.handlePoseFrame}
          onError={handleError}
        />
      </ErrorBoundary>
      {hasOverlay && isActive && <SkeletonOverlay overlayFrame={cameraSet.overlayFrame} />}
      <LiveSetLayout
        header={
          <CameraHeader
            title={t(`catalogue:exercises.${exercise.id}.name`)}
            subtitle={formatSetPosition(workout)}
            hasCount={view.count > 0}
            onClose={closeSet}
            onOpenOptions={onOpenOptions}
          />
        }
        banner={view.banner && <CueBanner banner={view.banner} />}
        stage={
          isRunning ? (
            !isHold && <RangeMeter progress={cameraSet.rangeProgress} />
          ) : (
            <FramingOutline
              countdownSeconds={view.stage === 'countdown' ? view.countdownSeconds : null}
              onOpenInstructions={onOpenInstructions}
            />
          )
        }
        panel={
          hasSetStarted(view) ? (
            <LiveCount
              view={view}
              target={target}
              isHold={isHold}
              isRecording={cameraSet.isRecording}
              actions={hasActionsInPanel && actions}
            />
          ) : (
            <PlacementGuide exerciseId={exercise.id} isOverCamera />
          )
        }
        actions={!hasActionsInPanel && actions}
        isPanelAtTop={isFloorExercise && hasSetStarted(view)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: CAMERA_COLORS.background },
});
