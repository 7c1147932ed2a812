import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CANVAS_SIZE } from '../../domain/setVideo/composition';
import type { RepRecord } from '../../domain/tracking/types';
import type { SetRecord } from '../../domain/training/session';
import { useIsLandscape } from '../../hooks/useIsLandscape';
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

/** At the default text size. With less room, the details move below the video. */
const MIN_DETAILS_WIDTH = 112;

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
  const { fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const tabletScale = useIsLandscape() ? 0.65 : 0.8;
  const scale = isTablet ? tabletScale : 0.34;
  const hasReps = reps.length > 0;

  function selectRep(index: number): void {
    setSelectedIndex(index);
    const timeMs = Math.max(0, reps[index].startMs - (video?.startMs ?? 0));
    // A pause ends the recording, so later reps are not in the video.
    if (video && timeMs < video.durationMs) setPlayback({ isPlaying: true, seekRequest: { timeMs } });
  }

  const repSelection = { reps, selectedIndex, onSelect: selectRep };
  const chart = hasReps && <RepChart {...repSelection} />;
  const saveButton = video && <SaveVideoButton video={video} label={t('setVideo:save')} />;
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {hasReps ? t('cameraSet:summary.repByRep') : t('setVideo:title')}
      </AppText>
      {!isTablet && chart}
      <View style={styles.replay}>
        {video && (
          <SetVideoPreview video={video} scale={scale} playback={playback} onChangePlayback={setPlayback} />
        )}
        {isFinalizing && (
          <View style={{ width: CANVAS_SIZE.width * scale }}>
            <LoadingBlock height={CANVAS_SIZE.height * scale} />
          </View>
        )}
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>
          {isTablet && chart}
          {hasReps && <RepDetails exerciseId={record.exerciseId} {...repSelection} />}
          {!hasReps && video && (
            <AppText variant="label" color="textSecondary">
              {t('setVideo:temporary')}
            </AppText>
          )}
          {isTablet && saveButton}
        </View>
      </View>
      {!isTablet && saveButton}
      {!video && !isFinalizing && (
        <Notice icon={VideoOff} color="textSecondary" message={t('setVideo:unavailable')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  replay: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  details: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: spacing.lg },
});
