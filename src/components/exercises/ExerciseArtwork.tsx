import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { useTheme } from '../../theme/useTheme';

interface ExerciseArtworkProps {
  exerciseId: ExerciseId;
  width: number;
  height: number;
}

export function ExerciseArtwork({ width, height }: ExerciseArtworkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      <Dumbbell size={Math.min(width, height) / 2} color={colors.textSecondary} />
    </View>
  );
}
