import { File, Paths } from 'expo-file-system';

import type { BackgroundPhotos } from '../../services/appearance';
import { pickBackgroundPhoto } from './pickBackgroundPhoto';

export const backgroundPhotos: BackgroundPhotos = {
  async importPhoto() {
    const uri = await pickBackgroundPhoto();
    if (!uri) return null;
    const file = new File(uri);
    await file.move(Paths.document);
    return file.name;
  },
  getPhotoUri: (fileName) => new File(Paths.document, fileName).uri,
  deletePhoto(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
