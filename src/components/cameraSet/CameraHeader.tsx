import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useSettingsStore } from '../../store/settingsStore';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { CameraIconButton } from './CameraButtons';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';

interface CameraHeaderProps {
  title: string;
  subtitle: string;
  /** Once something is counted, Pause replaces the options, which would drop the set. */
  hasCount: boolean;
  onClose(): void;
  onOpenOptions(): void;
}

export function CameraHeader({
  title,
  subtitle,
  hasCount,
  onClose,
  onOpenOptions,
}: CameraHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { speechQueue } = useServices();
  const hasVoice = useSettingsStore((settings) => settings.voice);

  function toggleVoice(): void {
    speechQueue.stopSpeaking();
    void useSettingsStore.saveState({ voice: !hasVoice });
  }

  return (
    <View style={styles.header}>
      <CameraIconButton icon={X} accessibilityLabel={t('common:actions.close')} onPress={onClose} />
      <View style={styles.titles}>
        <CameraText role="heading" variant="label" weight="semibold" numberOfLines={1}>
          {title}
        </CameraText>
        <CameraText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </CameraText>
      </View>
      <CameraIconButton
        icon={hasVoice ? Volume2 : VolumeX}
        accessibilityLabel={hasVoice ? t('cameraSet:mute') : t('cameraSet:unmute')}
        onPress={toggleVoice}
      />
      <CameraIconButton
        icon={hasCount ? Pause : Ellipsis}
        accessibilityLabel={hasCount ? t('workout:options.pause') : t('workout:options.title')}
        onPress={hasCount ? () => dispatchWorkoutAction({ type: 'pause' }) : onOpenOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginEnd: 'auto',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: CAMERA_COLORS.panel,
  },
});
