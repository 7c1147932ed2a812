import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { ColorName } from '../../theme/themes';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { FigureBackdrop } from './FigureBackdrop';

interface CoverArtworkProps {
  exerciseId: ExerciseId;
  size: number;
  color?: ColorName;
}

export function CoverArtwork({ exerciseId, size, color }: CoverArtworkProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <FigureBackdrop color={color} isMirrored={i18n.dir() === 'rtl'} />
      <ExerciseArtwork exerciseId={exerciseId} width="90%" height="90%" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
