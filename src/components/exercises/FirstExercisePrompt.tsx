import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { useSuggestedExercises } from '../../hooks/exercises/useSuggestedExercises';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ExerciseTiles } from './ExerciseTiles';

interface FirstExercisePromptProps {
  title: string;
  message: string;
  onSelect(exerciseId: ExerciseId): void;
  /** The button that opens the full catalogue. */
  children: ReactNode;
}

/** The empty state of a list of exercises. One tap adds a suggested exercise. */
export function FirstExercisePrompt({
  title,
  message,
  onSelect,
  children,
}: FirstExercisePromptProps): ReactElement {
  const exerciseIds = useSuggestedExercises();
  return (
    <View style={styles.prompt}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
      <ExerciseTiles exerciseIds={exerciseIds} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.lg, marginTop: spacing.md },
  heading: { gap: spacing.xs },
});
