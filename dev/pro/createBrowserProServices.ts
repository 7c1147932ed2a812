import { pickBackgroundPhoto } from '../../src/platform/appearance/pickBackgroundPhoto';
import type { BackgroundPhotos } from '../../src/services/appearance';
import type { ProServices } from '../../src/services/proServices';
import { createId } from '../../src/store/createId';
import * as entitlement from '../../src/store/entitlementStore';
import { exposeToTests } from '../exposeToTests';
import { FakeAppIcons, FakeSystemAppearance } from './fakeAppearance';
import { FakeBilling } from './FakeBilling';

async function readDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/** Picks and downscales as the phone does. expo-file-system has no browser build, so the copy is a data URL. */
const localStoragePhotos: BackgroundPhotos = {
  async importPhoto() {
    const uri = await pickBackgroundPhoto();
    if (!uri) return null;
    const fileName = `background-${createId()}.jpg`;
    localStorage.setItem(fileName, await readDataUrl(uri));
    return fileName;
  },
  getPhotoUri: (fileName) => localStorage.getItem(fileName) ?? '',
  deletePhoto: (fileName) => localStorage.removeItem(fileName),
};

export function createBrowserProServices(): ProServices {
  exposeToTests({ entitlement });
  return {
    billing: new FakeBilling(localStorage),
    appIcons: new FakeAppIcons(),
    backgroundPhotos: localStoragePhotos,
    systemAppearance: new FakeSystemAppearance(),
  };
}
