import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoLayer } from '../../domain/setVideo/composition';
import type { SetVideo } from '../../domain/setVideo/setVideo';
import { saveSetVideo } from '../../hooks/setVideo/saveSetVideo';
import { useServices } from '../../services/ServicesContext';
import { useSetVideoStore, useVideoActivityStore } from '../../store/setVideoStore';
import { VideoLayerView } from './VideoLayerView';

interface RenderRequest {
  layer: VideoLayer;
  onRendered(view: View): void;
}

function ExportJob({ video }: { video: SetVideo }): ReactElement | null {
  const services = useServices();
  const layerRef = useRef<View>(null);
  const [request, setRequest] = useState<RenderRequest | null>(null);

  const startExport = useEffectEvent(() =>
    saveSetVideo(video, services, (layer) => new Promise((onRendered) => setRequest({ layer, onRendered }))),
  );
  useEffect(() => void startExport(), []);

  useEffect(() => {
    // The native view is updated by the frame after React's commit.
    const frameId = requestAnimationFrame(() => layerRef.current && request?.onRendered(layerRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  if (!request) return null;
  return (
    <View aria-hidden collapsable={false} style={styles.hidden}>
      <View ref={layerRef} collapsable={false}>
        <VideoLayerView layer={request.layer} exerciseId={video.exerciseId} />
      </View>
    </View>
  );
}

/** Works through the export queue. It is mounted once, so that an export outlives the screen that began it. */
export function SetVideoExporter(): ReactElement | null {
  const videoId = useVideoActivityStore((activity) => activity.exportQueue.at(0));
  const video = useSetVideoStore(({ videos }) => videos.find(({ id }) => id === videoId));
  return video ? <ExportJob key={video.id} video={video} /> : null;
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
