import type { ReactElement } from 'react';
import { Image, type DimensionValue } from 'react-native';

import { EXERCISE_IMAGES } from '../../../assets/thumbnails';
import type { ExerciseId } from '../../domain/exercises/catalogue';

interface ExerciseArtworkProps {
  exerciseId: ExerciseId;
  width: DimensionValue;
  height: DimensionValue;
}

/** The whole figure on a transparent background, centred in its box. It is decorative. */
export function ExerciseArtwork({ exerciseId, width, height }: ExerciseArtworkProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={EXERCISE_IMAGES[exerciseId].artwork}
      resizeMode="contain"
      style={{ width, height }}
    />
  );
}
