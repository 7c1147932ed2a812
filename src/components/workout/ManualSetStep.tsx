import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseNumber, type NumberError } from '../../domain/input/parseNumber';
import { getAmountLimits, getTarget } from '../../domain/training/plannedSets';
import { getRecordCount } from '../../domain/workout/workout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { createSetRecord, findPreviousSet } from '../../hooks/workout/createSetRecord';
import { formatNumberInput } from '../../i18n/format';
import { formatNumberError } from '../../i18n/formatNumberError';
import { dispatchWorkoutAction } from '../../store/workoutStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { WrappingRow } from '../common/WrappingRow';
import { CountField } from './CountField';
import { SetArtworkCard } from './SetArtworkCard';
import type { SetStepProps } from './stepProps';
import { StepScreen } from './StepScreen';
import { WeightField } from './WeightField';

/** Logs the current set by hand. The fields start at its target, or at the previous set's values. */
export function ManualSetStep({ set, ...stepProps }: SetStepProps): ReactElement {
  const { t } = useTranslation();
  const { exerciseId } = set;
  const isLandscape = useIsLandscape();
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

  function changeCountText(text: string): void {
    setCountText(text);
    setCountError(undefined);
  }

  return (
    <StepScreen
      {...stepProps}
      isWide
      footer={
        <WrappingRow>
          <Button
            label={t('workout:useCamera')}
            variant="secondary"
            isExpanded
            onPress={() => dispatchWorkoutAction({ type: 'select-input', isManual: false })}
          />
          <Button label={t('workout:manual.save')} isExpanded onPress={saveSet} />
        </WrappingRow>
      }
    >
      <View style={[styles.cards, isLandscape && styles.row]}>
        <Card style={isLandscape && styles.half}>
          <CountField
            exerciseId={exerciseId}
            text={countText}
            errorMessage={formatNumberError(countError, limits)}
            onChangeText={changeCountText}
          />
          <WeightField
            initialWeightKg={weight.weightKg}
            onChange={(weightKg, isValid) => setWeight({ weightKg, isValid })}
          />
        </Card>
        <View style={isLandscape ? styles.half : styles.cards}>
          <SetArtworkCard set={set} onOpenInstructions={stepProps.onOpenInstructions} />
        </View>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: spacing.lg },
  row: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
});
