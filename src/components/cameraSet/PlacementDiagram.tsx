import type { ReactElement } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { useTheme } from '../../theme/useTheme';
import { PlacementGuide } from './PlacementGuide';

/** Where to put the phone for an exercise, in the current theme. */
export function PlacementDiagram({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  return <PlacementGuide exerciseId={exerciseId} colors={useTheme().colors} />;
}
