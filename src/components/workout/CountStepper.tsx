import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { getAmountLimits } from '../../domain/training/plannedSets';
import { formatSpokenAmount } from '../../i18n/formatCameraSet';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

interface CountStepperProps {
  exerciseId: ExerciseId;
  /** Reps, or seconds for a hold. */
  count: number;
  onChange(count: number): void;
  /** Shown between the two buttons. */
  children?: ReactNode;
}

export function CountStepper({ exerciseId, count, onChange, children }: CountStepperProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  function changeCount(newCount: number): void {
    onChange(newCount);
    screenReader.announceText(formatSpokenAmount(exerciseId, newCount));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t('cameraSet:summary.decrease')}
        disabled={count <= 0}
        onPress={() => changeCount(count - 1)}
      />
      {children}
      <IconButton
        icon={Plus}
        accessibilityLabel={t('cameraSet:summary.increase')}
        disabled={count >= getAmountLimits(exerciseId).max}
        onPress={() => changeCount(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
