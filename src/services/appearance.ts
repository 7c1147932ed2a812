import type { ColorSchemeName } from 'react-native';

import type { AppIconId } from '../theme/appIcons';

export interface AppIcons {
  isAvailable: boolean;
  /** Android removes the running activity when its launcher alias is disabled. */
  closesAppOnChange: boolean;
  getIconId(): AppIconId;
  setIcon(iconId: AppIconId): Promise<void>;
}

/** The light or dark look of views that the system draws, such as pickers and share sheets. */
export interface SystemAppearance {
  /** `unspecified` follows the device. */
  setColorScheme(colorScheme: ColorSchemeName): void;
}

/** Photos are identified by file name, because iOS moves the app's directory on each update. */
export interface BackgroundPhotos {
  /** Stores a downscaled copy of a photo that the user picks. Resolves to null if they cancel. */
  importPhoto(): Promise<string | null>;
  getPhotoUri(fileName: string): string;
  deletePhoto(fileName: string): void;
}
