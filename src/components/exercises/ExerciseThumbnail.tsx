import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { IconTile } from '../common/IconTile';

export function ExerciseThumbnail({ size }: { exerciseId: ExerciseId; size: number }): ReactElement {
  return <IconTile icon={Dumbbell} size={size} />;
}
