import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingServices } from '../services/sharingServices';

export function createSharingServices(): SharingServices {
  return {
    sharing: {
      async shareTextFile({ fileName, mimeType, text }) {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType });
      },
      shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
    },
    viewCapture: {
      async captureView(view, { width, height }) {
        if (Platform.OS === 'android') return captureRef(view, { width, height });
        // On iOS, view-shot takes the size in points and returns a path without a scheme.
        const scale = PixelRatio.get();
        return `file://${await captureRef(view, { width: width / scale, height: height / scale })}`;
      },
    },
  };
}
