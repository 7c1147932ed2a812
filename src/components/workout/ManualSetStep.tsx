import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getExercise } from '../../domain/exercises/catalogue';
import { parseNumber, type NumberError } from '../../domain/input/parseNumber';
import { getAmountLimits, getTarget } from '../../domain/training/plannedSets';
import { getRecordCount } from '../../domain/workout/workout';
import { createSetRecord, findPreviousSet } from '../../hooks/workout/createSetRecord';
import { formatNumberInput } from '../../i18n/format';
import { formatNumberError } from '../../i18n/formatNumberError';
import { formatTarget } from '../../i18n/formatTarget';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { NumberRow } from './NumberRow';
import type { SetStepProps } from './stepProps';
import { StepScreen } from './StepScreen';
import { WeightField } from './WeightField';

/** Logs the current set by hand. The fields start at its target, or at the previous set's values. */
export function ManualSetStep({ set, ...stepProps }: SetStepProps): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = set;
  const { width, height } = useWindowDimensions();
  const artworkSize = Math.min(width * 0.85, height * 0.36);
  const limits = getAmountLimits(exerciseId);
  const [previousSet] = useState(() => findPreviousSet(exerciseId));
  const initialCount = getTarget(set) || (previousSet && getRecordCount(previousSet));
  const [countText, setCountText] = useState(initialCount ? formatNumberInput(initialCount) : '');
  const [countError, setCountError] = useState<NumberError>();
  const [weight, setWeight] = useState({ weightKg: previousSet?.weightKg ?? null, isValid: true });

  function saveSet(): void {
    const count = parseNumber(countText, limits);
    setCountError(count.error);
    if (count.error || !weight.isValid) return;
    const record = { ...createSetRecord(exerciseId, count.value), weightKg: weight.weightKg };
    dispatchWorkoutAction({ type: 'log-manual-set', record });
  }

  return (
    <StepScreen {...stepProps} footer={<Button label={t('workout:manual.save')} onPress={saveSet} />}>
      <Card>
        <NumberRow
          label={
            getExercise(exerciseId).mode === 'hold' ? t('common:labels.seconds') : t('common:labels.reps')
          }
          inputMode="numeric"
          value={countText}
          errorMessage={formatNumberError(countError, limits)}
          onChangeText={setCountText}
        />
        <WeightField
          initialWeightKg={weight.weightKg}
          onChange={(weightKg, isValid) => setWeight({ weightKg, isValid })}
        />
      </Card>
      <View style={styles.artwork}>
        <ExerciseArtwork exerciseId={exerciseId} width={artworkSize} height={artworkSize} />
        {getTarget(set) > 0 && <Tag label={t('workout:manual.target', { target: formatTarget(set) })} />}
      </View>
      <Button
        label={t('workout:useCamera')}
        icon={Camera}
        variant="text"
        onPress={() => dispatchWorkoutAction({ type: 'select-input', isManual: false })}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
