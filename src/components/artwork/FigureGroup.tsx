import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { calculateSum } from '../../domain/math';
import type { ColorName } from '../../theme/themes';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import type { ArtworkSize } from './ArtworkArea';
import { RingBackdrop } from './RingBackdrop';

const FIGURE_SCALES = [0.8, 1, 0.8];
const TOTAL_SCALE = calculateSum(FIGURE_SCALES);

interface FigureGroupProps {
  exerciseIds: readonly [ExerciseId, ExerciseId, ExerciseId];
  /** The width of the middle figure's box divided by its height. */
  aspectRatio: number;
  color: ColorName;
  size: ArtworkSize;
}

/** Three figures in front of rings, as large as fits in `size`. */
export function FigureGroup({ exerciseIds, aspectRatio, color, size }: FigureGroupProps): ReactElement {
  const height = Math.min(size.height * 0.92, size.width / TOTAL_SCALE / aspectRatio);
  return (
    <>
      <RingBackdrop diameter={Math.min(size.width, size.height)} color={color} />
      <View style={styles.figures}>
        {FIGURE_SCALES.map((scale, index) => (
          <ExerciseArtwork
            key={index}
            exerciseId={exerciseIds[index]}
            width={height * aspectRatio * scale}
            height={height * scale}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', alignItems: 'flex-end' } });
