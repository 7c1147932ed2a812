import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { clampValue } from '../../domain/math';
import { Button } from '../common/Button';
import { DemonstrationView } from '../demonstration/DemonstrationView';
import { ExerciseSteps } from '../exercises/ExerciseSteps';

interface ExerciseInstructionsProps {
  exerciseId: ExerciseId;
  onClose(): void;
}

/** Shows how to do an exercise without leaving the workout. */
export function ExerciseInstructions({ exerciseId, onClose }: ExerciseInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const height = clampValue(useWindowDimensions().height * 0.34, 200, 420);
  return (
    <>
      <DemonstrationView exerciseId={exerciseId} style={{ height }} />
      <ExerciseSteps exerciseId={exerciseId} />
      <Button label={t('demonstration:close')} onPress={onClose} />
    </>
  );
}
