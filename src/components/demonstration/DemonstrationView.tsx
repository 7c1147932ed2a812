import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { FigureViewport } from './FigureViewport';
import { usePlayerStore } from './usePlayerStore';

interface DemonstrationViewProps {
  exerciseId: ExerciseId;
  faultId?: FaultId;
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
}

/** The looping figure on a transparent background, without controls. */
export function DemonstrationView({ exerciseId, faultId, style }: DemonstrationViewProps): ReactElement {
  const store = usePlayerStore(exerciseId, faultId);
  return <FigureViewport exerciseId={exerciseId} faultId={faultId} store={store} style={style} />;
}
