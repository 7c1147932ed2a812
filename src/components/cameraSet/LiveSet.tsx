import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Exercise } from '../../domain/exercises/catalogue';
import type { SetResult } from '../../domain/tracking/types';
import { useCameraSet } from '../../hooks/cameraSet/useCameraSet';
import { useIsForeground } from '../../hooks/useIsForeground';
import { formatClock, formatNumber } from '../../i18n/format';
import { formatCue } from '../../i18n/formatCue';
import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { SkeletonOverlay } from './SkeletonOverlay';

interface LiveSetProps {
  exercise: Exercise;
  onFinish(result: SetResult): void;
  onError(error: Error): void;
}

export function LiveSet({ exercise, onFinish, onError }: LiveSetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PoseCamera } = useServices().camera;
  const { cameraPosition, overlay } = useSettingsStore();
  const isForeground = useIsForeground();
  const { countdownSeconds, count, cue, overlayFrame, handlePoseFrame, getResult } = useCameraSet(exercise);
  const formatCount = exercise.mode === 'hold' ? formatClock : formatNumber;
  const switchCamera = (): Promise<void> =>
    useSettingsStore.saveState({ cameraPosition: cameraPosition === 'front' ? 'back' : 'front' });

  return (
    <View style={styles.screen}>
      <ErrorBoundary onError={onError} renderFallback={() => null}>
        <PoseCamera
          position={cameraPosition}
          isActive={isForeground}
          onPoseFrame={handlePoseFrame}
          onError={onError}
        />
      </ErrorBoundary>
      {overlay && <SkeletonOverlay overlayFrame={overlayFrame} isMirrored={cameraPosition === 'front'} />}
      <SafeAreaView style={styles.controls}>
        <ScreenHeader
          title={t(`catalogue:exercises.${exercise.id}.name`)}
          navigationButton="close"
          headerActions={
            <IconButton
              icon={SwitchCamera}
              accessibilityLabel={t('cameraSet:switchCamera')}
              onPress={switchCamera}
            />
          }
        />
        {countdownSeconds !== 0 && (
          <AppText variant="title" isCentered>
            {countdownSeconds === null ? t('cameraSet:starting') : t('cameraSet:getReady')}
          </AppText>
        )}
        {countdownSeconds !== null && (
          <AppText
            testID={countdownSeconds > 0 ? 'countdown' : 'live-count'}
            variant="hero"
            isCentered
            isNumeric
            style={styles.count}
          >
            {countdownSeconds > 0 ? formatNumber(countdownSeconds) : formatCount(count)}
          </AppText>
        )}
        <View style={styles.footer}>
          {cue && (
            <AppText
              variant="largeTitle"
              color="textOnAccent"
              isCentered
              style={[styles.cue, cue.kind === 'praise' && styles.praise]}
            >
              {formatCue(cue)}
            </AppText>
          )}
          <Button
            label={t('common:actions.done')}
            style={styles.doneButton}
            onPress={() => onFinish(getResult())}
          />
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: { flex: 1 },
  count: { fontSize: 140, lineHeight: 160 },
  footer: { marginTop: 'auto', gap: spacing.md, padding: spacing.lg },
  cue: { padding: spacing.lg, borderRadius: radius.button, backgroundColor: colors.warning },
  praise: { backgroundColor: colors.success },
  doneButton: { minHeight: 64 },
}));
