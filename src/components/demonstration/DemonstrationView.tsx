import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { FaultId } from '../../domain/exercises/faults';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';

interface DemonstrationViewProps {
  exerciseId: ExerciseId;
  faultId?: FaultId;
  style?: StyleProp<ViewStyle>;
}

export function DemonstrationView({ exerciseId, style }: DemonstrationViewProps): ReactElement {
  return (
    <View style={[{ alignItems: 'center', justifyContent: 'center' }, style]}>
      <ExerciseArtwork exerciseId={exerciseId} width={200} height={200} />
    </View>
  );
}
