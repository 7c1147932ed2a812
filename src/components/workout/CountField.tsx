import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { parseNumber } from '../../domain/input/parseNumber';
import { getAmountLimits } from '../../domain/training/plannedSets';
import { formatNumberInput } from '../../i18n/format';
import { formatCountLabel } from '../../i18n/formatWorkout';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { TextField } from '../common/TextField';
import { CountStepper } from './CountStepper';

interface CountFieldProps {
  exerciseId: ExerciseId;
  text: string;
  errorMessage?: string;
  onChangeText(text: string): void;
}

/** A large field for reps or seconds, which buttons adjust without the keyboard. */
export function CountField({ exerciseId, text, errorMessage, onChangeText }: CountFieldProps): ReactElement {
  const styles = useStyles();
  const label = formatCountLabel(exerciseId);
  const count = parseNumber(text, getAmountLimits(exerciseId));
  return (
    <View style={styles.container}>
      <AppText aria-hidden weight="medium" isCentered>
        {label}
      </AppText>
      <CountStepper
        exerciseId={exerciseId}
        count={count.error ? 0 : count.value}
        onChange={(newCount) => onChangeText(formatNumberInput(newCount))}
      >
        <TextField
          label={label}
          isLabelHidden
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          weight="bold"
          maxFontSizeMultiplier={1}
          placeholder={formatNumberInput(0)}
          value={text}
          onChangeText={onChangeText}
          containerStyle={styles.field}
          style={styles.input}
        />
      </CountStepper>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: spacing.sm, paddingBottom: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  field: { width: 140 },
  input: { minHeight: 76, paddingHorizontal: 0, paddingVertical: 0, fontSize: 48, textAlign: 'center' },
}));
