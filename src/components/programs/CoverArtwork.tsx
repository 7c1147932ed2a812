import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { ColorName } from '../../theme/themes';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { FigureBackdrop } from './FigureBackdrop';

interface CoverArtworkProps {
  exerciseId: ExerciseId;
  size: number;
  color?: ColorName;
}

export function CoverArtwork({ exerciseId, size, color }: CoverArtworkProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <FigureBackdrop color={color} />
      <ExerciseArtwork exerciseId={exerciseId} width={size} height={size} />
    </View>
  );
}
