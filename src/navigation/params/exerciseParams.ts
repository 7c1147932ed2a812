import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';

export type ExerciseParams = {
  ExerciseDetail: { exerciseId: ExerciseId; faultId?: FaultId };
  FormCorrection: { exerciseId: ExerciseId; faultId: FaultId };
};
