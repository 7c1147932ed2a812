import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SetVideo } from '../../domain/setVideo/setVideo';
import { formatSetCount } from '../../i18n/formatWorkout';
import { useSetVideoStore, useVideoActivityStore } from '../../store/setVideoStore';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ActionCard } from '../workout/ActionCard';
import { PhotosDeniedSheet } from './PhotosDeniedSheet';
import { SaveVideoButton } from './SaveVideoButton';
import { SetVideoPreview, type Playback } from './SetVideoPreview';

function VideoCard({ video, onPlay }: { video: SetVideo; onPlay(): void }): ReactElement {
  const { t } = useTranslation();
  const exerciseName = t(`catalogue:exercises.${video.exerciseId}.name`);
  return (
    <ActionCard
      leading={
        <IconButton
          icon={Play}
          color="accent"
          accessibilityLabel={t('setVideo:play')}
          accessibilityHint={exerciseName}
          onPress={onPlay}
        />
      }
      action={<SaveVideoButton video={video} label={t('common:actions.save')} />}
    >
      <AppText weight="medium">{exerciseName}</AppText>
      <AppText variant="label" color="textSecondary">
        {formatSetCount(video.exerciseId, video.finalCount)}
      </AppText>
    </ActionCard>
  );
}

function PreviewSheet({ video, onClose }: { video: SetVideo; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [playback, setPlayback] = useState<Playback>({ isPlaying: true });
  return (
    <Sheet isOpen title={t(`catalogue:exercises.${video.exerciseId}.name`)} onClose={onClose}>
      <View style={styles.preview}>
        <SetVideoPreview video={video} scale={0.75} playback={playback} onChangePlayback={setPlayback} />
      </View>
    </Sheet>
  );
}

function releaseVideos(workoutId: string): void {
  if (useVideoActivityStore.getState().summaryWorkoutId === workoutId)
    useVideoActivityStore.setState({ summaryWorkoutId: null });
}

/** Offers a just-finished workout's videos for the last time. Unmounting deletes them. */
export function UnsavedVideos({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const videos = useSetVideoStore((state) => state.videos).filter((video) => video.workoutId === sessionId);
  const [previewedVideo, setPreviewedVideo] = useState<SetVideo | null>(null);
  useEffect(() => () => releaseVideos(sessionId), [sessionId]);

  if (videos.length === 0) return null;
  return (
    <Section title={t('setVideo:listTitle')}>
      {videos.map((video) => (
        <VideoCard key={video.id} video={video} onPlay={() => setPreviewedVideo(video)} />
      ))}
      {previewedVideo && <PreviewSheet video={previewedVideo} onClose={() => setPreviewedVideo(null)} />}
      <PhotosDeniedSheet />
    </Section>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
