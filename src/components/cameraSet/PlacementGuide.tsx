import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getExercise, type ExerciseId } from '../../domain/exercises/catalogue';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatPlacement } from '../../i18n/formatCameraSet';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { CameraText } from './CameraText';
import { CAMERA_COLORS } from './cameraTheme';
import { PlacementPicture } from './PlacementPicture';

const MIN_TEXT_WIDTH = 140;

interface PlacementGuideProps {
  exerciseId: ExerciseId;
  /** Uses the camera's palette and its limit on text size. */
  isOverCamera?: boolean;
}

/** Where to put the phone: a picture beside its instructions, or above them in a narrow space. */
export function PlacementGuide({ exerciseId, isOverCamera }: PlacementGuideProps): ReactElement {
  useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const Instructions = isOverCamera ? CameraText : AppText;
  return (
    <View style={styles.guide}>
      <View style={styles.picture}>
        <PlacementPicture
          placement={getExercise(exerciseId).placement}
          colors={isOverCamera ? CAMERA_COLORS : colors}
        />
      </View>
      <Instructions
        variant={isTablet ? 'body' : 'label'}
        weight="medium"
        style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * (isOverCamera ? 1 : fontScale) }}
      >
        {formatPlacement(exerciseId)}
      </Instructions>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  picture: { flexGrow: 1, flexBasis: 96, maxWidth: 190 },
});
