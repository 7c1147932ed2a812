import { useRoute } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ProGate } from '../../components/pro/ProGate';
import { WorkoutPlayer } from '../../components/workout/WorkoutPlayer';
import { isProWorkout } from '../../domain/pro/isProWorkout';
import { useWorkoutExit } from '../../hooks/workout/useWorkoutExit';
import { parseRequest, useWorkoutRequest } from '../../hooks/workout/useWorkoutRequest';
import { formatWorkoutTitle } from '../../i18n/formatWorkout';
import { useWorkoutStore } from '../../store/workoutStore';

function RequestedWorkout(): ReactElement {
  const { t } = useTranslation();
  const workout = useWorkoutStore((state) => state.workout);
  const { status, resumeOpenWorkout, replaceOpenWorkout } = useWorkoutRequest(workout);
  useWorkoutExit(status === 'open' && (!workout || workout.phase.name === 'complete'));

  if (!workout || status === 'opening') return <ScreenBackground />;
  if (status === 'open') return <WorkoutPlayer workout={workout} />;
  return (
    <Screen navigationButton="close">
      <StatusMessage
        icon={Timer}
        title={t('workout:open.title')}
        message={t('workout:open.conflict', { title: formatWorkoutTitle(workout) })}
      >
        <Button label={t('workout:resume')} onPress={resumeOpenWorkout} />
        <Button label={t('workout:open.replace')} variant="secondary" onPress={replaceOpenWorkout} />
      </StatusMessage>
    </Screen>
  );
}

/** Resuming makes no request, so a workout that is open when Pro ends can still be finished. */
export function WorkoutScreen(): ReactElement {
  const request = parseRequest(useRoute());
  return (
    <ProGate isRequired={request !== undefined && isProWorkout(request.plan, request.exerciseId)}>
      <RequestedWorkout />
    </ProGate>
  );
}
