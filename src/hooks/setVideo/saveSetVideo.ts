import i18next from 'i18next';
import type { View } from 'react-native';

import {
  CANVAS_SIZE,
  createVideoLayers,
  EXPORT_SCALE,
  scaleRectangle,
  type VideoLayer,
} from '../../domain/setVideo/composition';
import type { SetVideo } from '../../domain/setVideo/setVideo';
import type { CameraSetServices } from '../../services/cameraSetServices';
import { dequeueExport, updateSetVideo, useVideoActivityStore } from '../../store/setVideoStore';
import { showToast } from '../../store/toastStore';

/** The part of the progress bar given to capturing layers. Encoding takes the rest. */
const CAPTURE_PROGRESS_SHARE = 0.2;

/** Mounts `layer` and resolves with its view once it is laid out. */
type LayerRenderer = (layer: VideoLayer) => Promise<View>;

function reportProgress(exportProgress: number): void {
  useVideoActivityStore.setState({ exportProgress });
}

async function exportToPhotos(
  video: SetVideo,
  { videoExporter, videoFiles, photoLibrary }: CameraSetServices,
  renderLayer: LayerRenderer,
): Promise<void> {
  const layers = createVideoLayers(video);
  const request = {
    sourceFileName: video.fileName,
    outputFileName: `formcue-${video.exerciseId}-${video.id}.mp4`,
    width: CANVAS_SIZE.width * EXPORT_SCALE,
    height: CANVAS_SIZE.height * EXPORT_SCALE,
    overlays: layers.map(({ bounds, startMs, endMs }, index) => ({
      ...scaleRectangle(bounds, EXPORT_SCALE),
      fileName: `${video.id}-${index}.png`,
      startMs,
      endMs,
    })),
  };
  try {
    for (const [index, layer] of layers.entries()) {
      reportProgress((CAPTURE_PROGRESS_SHARE * index) / layers.length);
      await videoExporter.captureOverlay(await renderLayer(layer), request.overlays[index].fileName);
    }
    await videoExporter.exportVideo(request, (fraction) =>
      reportProgress(CAPTURE_PROGRESS_SHARE + (1 - CAPTURE_PROGRESS_SHARE) * fraction),
    );
    await photoLibrary.addVideo(videoFiles.getFileUri(request.outputFileName));
  } finally {
    videoFiles.deleteFile(request.outputFileName);
    for (const { fileName } of request.overlays) videoFiles.deleteFile(fileName);
  }
}

/** Draws the layers into `video` and adds it to Photos. After a refusal or a failure it stays for a retry. */
export async function saveSetVideo(
  video: SetVideo,
  services: CameraSetServices,
  renderLayer: LayerRenderer,
): Promise<void> {
  try {
    if ((await services.photoLibrary.requestPermission()) !== 'granted') {
      useVideoActivityStore.setState({ isPhotoAccessDenied: true });
      return;
    }
    await exportToPhotos(video, services, renderLayer);
    updateSetVideo(video.id, { isSaved: true });
  } catch {
    showToast({ message: i18next.t('setVideo:saveFailed') });
  } finally {
    dequeueExport(video.id);
  }
}
