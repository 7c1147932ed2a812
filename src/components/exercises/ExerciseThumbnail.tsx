import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { EXERCISE_IMAGES } from '../../../assets/thumbnails';
import type { ExerciseId } from '../../domain/exercises/catalogue';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface ExerciseThumbnailProps {
  exerciseId: ExerciseId;
  size: number;
}

/** The figure on a rounded tile, cropped to the working muscles. It is decorative. */
export function ExerciseThumbnail({ exerciseId, size }: ExerciseThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={EXERCISE_IMAGES[exerciseId].tile}
      fadeDuration={0}
      style={{
        width: size,
        height: size,
        borderRadius: size / 6,
        backgroundColor: applyOpacity(colors.textSecondary, TINT_OPACITY),
      }}
    />
  );
}
