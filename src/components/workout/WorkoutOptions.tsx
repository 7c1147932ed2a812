import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SETS_PER_WORKOUT } from '../../domain/training/limits';
import type { WorkoutAction } from '../../domain/workout/reduceWorkout';
import { getRepeatableSetIndex, isFreeWorkout, type Workout } from '../../domain/workout/workout';
import { showToast } from '../../store/toastStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface WorkoutOptionsProps {
  workout: Workout;
  onAction(action: WorkoutAction): void;
}

export function WorkoutOptions({ workout, onAction }: WorkoutOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { sets, phase, isManual } = workout;
  const hasPlan = !isFreeWorkout(workout);
  const repeatableExercise = t(`catalogue:exercises.${sets[getRepeatableSetIndex(workout)].exerciseId}.name`);

  function addSet(): void {
    onAction({ type: 'add-set' });
    showToast({ message: t('workout:options.setAdded', { exercise: repeatableExercise }) });
  }

  return (
    <ListGroup>
      <ListRow icon={Pause} title={t('workout:options.pause')} onPress={() => onAction({ type: 'pause' })} />
      <ListRow
        icon={isManual ? Camera : PencilLine}
        title={isManual ? t('workout:useCamera') : t('common:actions.logManually')}
        onPress={() => onAction({ type: 'select-input', isManual: !isManual })}
      />
      {hasPlan && phase.name !== 'review' && (
        <ListRow
          icon={SkipForward}
          title={phase.name === 'rest' ? t('workout:options.skipNextSet') : t('workout:options.skipSet')}
          onPress={() => onAction({ type: 'skip-set' })}
        />
      )}
      {hasPlan && sets.length < MAX_SETS_PER_WORKOUT && (
        <ListRow
          icon={Plus}
          title={t('workout:options.addSet')}
          subtitle={repeatableExercise}
          onPress={addSet}
        />
      )}
      <ListRow icon={Flag} title={t('workout:finish')} onPress={() => onAction({ type: 'finish' })} />
    </ListGroup>
  );
}
