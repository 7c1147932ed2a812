import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { FigureViewport } from './FigureViewport';
import { usePlayerStore } from './usePlayerStore';

interface DemonstrationViewProps {
  exerciseId: ExerciseId;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** The looping figure on a transparent background, without controls. */
export function DemonstrationView({ exerciseId, style }: DemonstrationViewProps): ReactElement {
  const store = usePlayerStore(exerciseId);
  return <FigureViewport exerciseId={exerciseId} store={store} style={style} />;
}
