import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { ManualLogValues } from '../../domain/training/manualLog';
import { MuscleSection } from '../progress/MuscleSection';

export function LogMuscles(): ReactElement {
  const { control } = useFormContext<ManualLogValues>();
  const exercises = useWatch({ control, name: 'exercises' });
  return (
    <MuscleSection sets={exercises.flatMap(({ exerciseId, rows }) => rows.map(() => ({ exerciseId })))} />
  );
}
