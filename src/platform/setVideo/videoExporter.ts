import { captureRef } from 'react-native-view-shot';

import { getVideoExportModule } from '../../../modules/video-export';
import type { VideoExporter } from '../../services/setVideo';
import { getVideoFile } from './videoFiles';

const PROGRESS_INTERVAL_MS = 250;

export const videoExporter: VideoExporter = {
  async captureOverlay(view, fileName) {
    // On iOS only `useRenderInContext` draws a view that is not visible on screen.
    const png = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
    getVideoFile(fileName).write(png, { encoding: 'base64' });
  },

  async exportVideo({ sourceFileName, outputFileName, overlays, ...size }, onProgress) {
    const nativeModule = getVideoExportModule();
    const timer = setInterval(() => void nativeModule.getProgress().then(onProgress), PROGRESS_INTERVAL_MS);
    try {
      await nativeModule.exportVideo({
        ...size,
        sourceUri: getVideoFile(sourceFileName).uri,
        outputUri: getVideoFile(outputFileName).uri,
        overlays: overlays.map(({ fileName, ...overlay }) => ({
          ...overlay,
          uri: getVideoFile(fileName).uri,
        })),
      });
    } finally {
      clearInterval(timer);
    }
  },
};
