import { usePhotoCleanup } from './usePhotoCleanup';
import { useSystemAppearance } from './useSystemAppearance';

export function useAppearanceEffects(): void {
  usePhotoCleanup();
  useSystemAppearance();
}
