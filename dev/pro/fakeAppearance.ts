import type { ColorSchemeName } from 'react-native';

import type { AppIcons, BackgroundPhotos, SystemAppearance } from '../../src/services/appearance';
import { DEFAULT_APP_ICON_ID, type AppIconId } from '../../src/theme/appIcons';

export class FakeAppIcons implements AppIcons {
  isAvailable = true;
  closesAppOnChange = false;
  private iconId = DEFAULT_APP_ICON_ID;

  getIconId(): AppIconId {
    return this.iconId;
  }

  async setIcon(iconId: AppIconId): Promise<void> {
    this.iconId = iconId;
  }
}

export class FakeSystemAppearance implements SystemAppearance {
  colorScheme: ColorSchemeName = 'unspecified';

  setColorScheme(colorScheme: ColorSchemeName): void {
    this.colorScheme = colorScheme;
  }
}

export class FakeBackgroundPhotos implements BackgroundPhotos {
  readonly fileNames = new Set<string>();
  private importCount = 0;

  async importPhoto(): Promise<string | null> {
    this.importCount += 1;
    const fileName = `photo-${this.importCount}.jpg`;
    this.fileNames.add(fileName);
    return fileName;
  }

  getPhotoUri(fileName: string): string {
    return `file:///documents/${fileName}`;
  }

  deletePhoto(fileName: string): void {
    this.fileNames.delete(fileName);
  }
}
