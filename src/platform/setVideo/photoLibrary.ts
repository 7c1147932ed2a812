import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../../services/setVideo';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async requestPermission() {
    return (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted ? 'granted' : 'denied';
  },
  async addVideo(uri) {
    await Asset.create(uri);
  },
};
