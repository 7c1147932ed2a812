import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CANVAS_SIZE } from '../../domain/setVideo/composition';
import type { RepRecord } from '../../domain/tracking/types';
import type { SetRecord } from '../../domain/training/session';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSetVideoStore, useVideoActivityStore } from '../../store/setVideoStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LoadingBlock } from '../common/LoadingBlock';
import { Notice } from '../common/Notice';
import { SaveVideoButton } from '../setVideo/SaveVideoButton';
import { SetVideoPreview, type Playback } from '../setVideo/SetVideoPreview';
import { RepChart } from './RepChart';
import { RepDetails } from './RepDetails';

function findLowestScoreIndex(reps: RepRecord[]): number {
  const scores = reps.map((rep) => rep.score);
  return scores.indexOf(Math.min(...scores));
}

/** The set video with a bar per rep. Selecting a rep plays the video from that rep. */
export function SetReplay({ record, reps }: { record: SetRecord; reps: RepRecord[] }): ReactElement {
  const { t } = useTranslation();
  const video = useSetVideoStore(({ videos }) => videos.find(({ id }) => id === record.id));
  const isFinalizing = useVideoActivityStore(({ finalizingId }) => finalizingId === record.id) && !video;
  const [selectedIndex, setSelectedIndex] = useState(() => findLowestScoreIndex(reps));
  const [playback, setPlayback] = useState<Playback>({ isPlaying: false });
  const scale = useIsTablet() ? 0.52 : 0.34;
  const hasReps = reps.length > 0;

  function selectRep(index: number): void {
    setSelectedIndex(index);
    const timeMs = Math.max(0, reps[index].startMs - (video?.startMs ?? 0));
    // A pause ends the recording, so later reps are not in the video.
    if (video && timeMs < video.durationMs) setPlayback({ isPlaying: true, seekRequest: { timeMs } });
  }

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {hasReps ? t('cameraSet:summary.repByRep') : t('setVideo:title')}
      </AppText>
      {hasReps && <RepChart reps={reps} selectedIndex={selectedIndex} onSelect={selectRep} />}
      <View style={styles.replay}>
        {video && (
          <SetVideoPreview video={video} scale={scale} playback={playback} onChangePlayback={setPlayback} />
        )}
        {isFinalizing && (
          <View style={{ width: CANVAS_SIZE.width * scale }}>
            <LoadingBlock height={CANVAS_SIZE.height * scale} />
          </View>
        )}
        {hasReps && (
          <RepDetails
            exerciseId={record.exerciseId}
            reps={reps}
            selectedIndex={selectedIndex}
            onSelect={selectRep}
          />
        )}
        {!hasReps && video && (
          <AppText variant="label" color="textSecondary" style={styles.note}>
            {t('setVideo:temporary')}
          </AppText>
        )}
      </View>
      {video && <SaveVideoButton video={video} label={t('setVideo:save')} />}
      {!video && !isFinalizing && (
        <Notice icon={VideoOff} color="textSecondary" message={t('setVideo:unavailable')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  replay: { flexDirection: 'row', gap: spacing.lg },
  note: { flex: 1, alignSelf: 'center' },
});
