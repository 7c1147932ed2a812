import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingServices } from '../services/sharingServices';

/** A file stays here after the share sheet closes, because the receiving app may still be reading it. */
function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export function createSharingServices(): SharingServices {
  return {
    sharing: {
      async shareTextFile({ fileName, mimeType, text }) {
        const file = new File(getSharedDirectory(), fileName);
        file.create({ overwrite: true, intermediates: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType });
      },
      shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
      deleteSharedFiles() {
        const directory = getSharedDirectory();
        if (directory.exists) directory.delete();
      },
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
