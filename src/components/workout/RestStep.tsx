import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFreeWorkout, listRecords, type RestPhase } from '../../domain/workout/workout';
import { useSpeakOnMount } from '../../hooks/workout/useCoachVoice';
import { formatSetInstructions } from '../../i18n/formatWorkout';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { BarMeter } from '../common/BarMeter';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
import { FinishButton } from './FinishButton';
import { LastSetCard } from './LastSetCard';
import { NextSetCard } from './NextSetCard';
import { NotificationPrompt } from './NotificationPrompt';
import { RestTimer } from './RestTimer';
import { StepColumns } from './StepColumns';
import type { SetStepProps } from './stepProps';
import { StepScreen } from './StepScreen';

export function RestStep({ set, rest, ...stepProps }: SetStepProps & { rest: RestPhase }): ReactElement {
  const { t } = useTranslation();
  const { workout } = stepProps;
  const records = listRecords(workout);
  const lastRecord = records.at(-1);
  const isFree = isFreeWorkout(workout);
  useSpeakOnMount(
    t('workout:rest.spoken', {
      duration: t('cameraSet:spokenSeconds', { count: rest.durationMs / 1000 }),
      instructions: formatSetInstructions(set),
    }),
  );

  return (
    <StepScreen
      {...stepProps}
      heading={{
        title: t('workout:rest.title'),
        subtitle: t('workout:open.setsDone', { count: records.length }),
      }}
      isWide
      footer={
        <WrappingRow>
          {isFree && <FinishButton isExpanded />}
          <Button
            label={t('workout:rest.skip')}
            isExpanded
            onPress={() => dispatchWorkoutAction({ type: 'end-rest' })}
          />
        </WrappingRow>
      }
    >
      {!isFree && (
        <BarMeter
          fraction={workout.setIndex / workout.sets.length}
          accessibilityLabel={t('workout:progress')}
        />
      )}
      <StepColumns
        isCentered
        first={<RestTimer rest={rest} pausedAtMs={workout.pausedAtMs} />}
        second={
          <>
            <NextSetCard {...stepProps} set={set} />
            {lastRecord && <LastSetCard record={lastRecord} />}
            <NotificationPrompt />
          </>
        }
      />
    </StepScreen>
  );
}
