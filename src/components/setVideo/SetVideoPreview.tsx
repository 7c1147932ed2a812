import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CANVAS_SIZE, createVideoLayers, type Rectangle } from '../../domain/setVideo/composition';
import type { SetVideo } from '../../domain/setVideo/setVideo';
import { useServices } from '../../services/ServicesContext';
import type { VideoPlayerProps } from '../../services/setVideo';
import { radius, spacing } from '../../theme/tokens';
import { CAMERA_COLORS } from '../cameraSet/cameraTheme';
import { PressableScale } from '../common/PressableScale';
import { VideoLayerView } from './VideoLayerView';

export type Playback = Pick<VideoPlayerProps, 'isPlaying' | 'seekRequest'>;

interface SetVideoPreviewProps {
  video: SetVideo;
  /** The preview's size as a fraction of `CANVAS_SIZE`. */
  scale: number;
  playback: Playback;
  onChangePlayback(playback: Playback): void;
}

/** Offsets a layer from the canvas's centre. `start` and `left` would mirror in Arabic, unlike the saved file. */
function getLayerStyle({ x, y, width }: Rectangle): ViewStyle {
  return { position: 'absolute', top: y, transform: [{ translateX: x + (width - CANVAS_SIZE.width) / 2 }] };
}

/** Plays the recording under the layers that the saved file will have. */
export function SetVideoPreview({
  video,
  scale,
  playback,
  onChangePlayback,
}: SetVideoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer, videoFiles } = useServices();
  const [timeMs, setTimeMs] = useState(0);
  const uri = useMemo(() => videoFiles.getFileUri(video.fileName), [video.fileName, videoFiles]);
  const layers = useMemo(() => createVideoLayers(video), [video]);
  // Until it is played, the preview shows the final count.
  const layerTimeMs = timeMs === 0 && !playback.isPlaying ? video.durationMs : timeMs;
  return (
    <PressableScale
      accessibilityLabel={playback.isPlaying ? t('setVideo:pause') : t('setVideo:play')}
      onPress={() => onChangePlayback({ isPlaying: !playback.isPlaying })}
      style={[styles.preview, { width: CANVAS_SIZE.width * scale, height: CANVAS_SIZE.height * scale }]}
    >
      <View style={styles.video}>
        <VideoPlayer uri={uri} {...playback} onTimeChange={setTimeMs} />
      </View>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {layers
          .filter(({ startMs, endMs }) => layerTimeMs >= startMs && layerTimeMs < endMs)
          .map((layer) => (
            <View key={layer.content.kind} style={getLayerStyle(layer.bounds)}>
              <VideoLayerView layer={layer} exerciseId={video.exerciseId} />
            </View>
          ))}
      </View>
      {!playback.isPlaying && (
        <View style={styles.playIcon}>
          <Play size={20} color={CAMERA_COLORS.textPrimary} fill={CAMERA_COLORS.textPrimary} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  video: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { ...CANVAS_SIZE, position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  playIcon: { padding: spacing.md, borderRadius: radius.full, backgroundColor: CAMERA_COLORS.panel },
});
