import type { Enrollment } from '../../domain/training/plan';
import { findProgram, type Program } from '../../domain/training/programs/catalogue';
import { useEnrollmentStore } from '../../store/enrollmentStore';

export interface CurrentProgram {
  program: Program;
  enrollment: Enrollment;
  isFinished: boolean;
}

export function useCurrentProgram(): CurrentProgram | null {
  const enrollment = useEnrollmentStore((state) => state.enrollment);
  const program = findProgram(enrollment?.programId);
  if (!enrollment || !program) return null;
  return { program, enrollment, isFinished: enrollment.currentDay >= program.days.length };
}
