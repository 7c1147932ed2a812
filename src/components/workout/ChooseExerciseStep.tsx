import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecords } from '../../domain/workout/workout';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { FinishButton } from './FinishButton';
import type { StepProps } from './stepProps';
import { StepScreen } from './StepScreen';

export function ChooseExerciseStep(stepProps: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepScreen {...stepProps}>
      <StatusMessage icon={Dumbbell} title={t('workout:choose.title')} message={t('workout:choose.message')}>
        <Button label={t('workout:choose.action')} onPress={stepProps.onChooseExercise} />
        {listRecords(stepProps.workout).length > 0 && <FinishButton />}
      </StatusMessage>
    </StepScreen>
  );
}
