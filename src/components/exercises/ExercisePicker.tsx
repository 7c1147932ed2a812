import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Exercise, ExerciseId } from '../../domain/exercises/catalogue';
import { useProGate } from '../../hooks/pro/useProGate';
import { Screen } from '../common/Screen';
import { ExerciseList } from './ExerciseList';

interface ExercisePickerProps {
  isOpen: boolean;
  /** Receives only exercises that the user has access to. The caller closes the picker. */
  onSelect(exerciseId: ExerciseId): void;
  onClose(): void;
}

export function ExercisePicker({ isOpen, onSelect, onClose }: ExercisePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { requirePro } = useProGate();
  // A modal covers the whole navigator, so it is hidden while the paywall has the focus.
  const isFocused = useIsFocused();

  function selectExercise(exercise: Exercise): void {
    if (exercise.proOnly) requirePro(() => onSelect(exercise.id));
    else onSelect(exercise.id);
  }

  if (!isOpen || !isFocused) return null;
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          title={t('library:pickerTitle')}
          navigationButton="close"
          onNavigate={onClose}
          isScrollable={false}
        >
          <ExerciseList onSelect={selectExercise} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
