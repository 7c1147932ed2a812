import type { WeightUnit } from '../../domain/training/weight';
import { useProfileStore } from '../../store/profileStore';

export function useWeightUnit(): WeightUnit {
  return useProfileStore((profile) => profile.units);
}
