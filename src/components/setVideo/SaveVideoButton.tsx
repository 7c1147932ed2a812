import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SetVideo } from '../../domain/setVideo/setVideo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatNumber } from '../../i18n/format';
import { enqueueExport, useVideoActivityStore } from '../../store/setVideoStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { BarMeter } from '../common/BarMeter';
import { Button } from '../common/Button';
import { Tag } from '../common/Tag';

/** Saves `video` to Photos, and then shows the export's progress and result in the button's place. */
export function SaveVideoButton({ video, label }: { video: SetVideo; label: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useVideoActivityStore(({ exportQueue, exportProgress }) => {
    if (!exportQueue.includes(video.id)) return null;
    return exportQueue[0] === video.id ? exportProgress : 0;
  });
  // An automatic save is not announced, because it ends while the coach speaks the result.
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed && video.isSaved ? t('setVideo:saved') : undefined);

  function saveVideo(): void {
    setWasPressed(true);
    enqueueExport(video.id);
  }

  if (video.isSaved)
    return (
      <View style={[styles.status, styles.saved]}>
        <Tag icon={Check} color="success" label={t('setVideo:saved')} />
      </View>
    );
  if (progress === null)
    return (
      <Button
        label={label}
        accessibilityHint={t(`catalogue:exercises.${video.exerciseId}.name`)}
        icon={Download}
        variant="secondary"
        isCompact
        onPress={saveVideo}
      />
    );

  const progressLabel = t('setVideo:saving', { percent: formatNumber(progress, { style: 'percent' }) });
  return (
    <View style={styles.status}>
      <AppText aria-hidden variant="label" color="textSecondary" isNumeric>
        {progressLabel}
      </AppText>
      <BarMeter fraction={progress} accessibilityLabel={progressLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minWidth: 96, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs },
  saved: { alignItems: 'center' },
});
