import type { AppIcons, BackgroundPhotos, SystemAppearance } from './appearance';
import type { Billing } from './billing';

export interface ProServices {
  billing: Billing;
  appIcons: AppIcons;
  backgroundPhotos: BackgroundPhotos;
  systemAppearance: SystemAppearance;
}
