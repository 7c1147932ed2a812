import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getExercise, type ExerciseId } from '../../domain/exercises/catalogue';
import { formatPlacement } from '../../i18n/formatCameraSet';
import type { ThemeColors } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PlacementPicture } from './PlacementPicture';

interface PlacementGuideProps {
  exerciseId: ExerciseId;
  colors: ThemeColors;
}

/** The placement picture beside its instructions, or above them in a narrow space. */
export function PlacementGuide({ exerciseId, colors }: PlacementGuideProps): ReactElement {
  useTranslation();
  return (
    <View style={styles.guide}>
      <View style={styles.picture}>
        <PlacementPicture placement={getExercise(exerciseId).placement} colors={colors} />
      </View>
      <AppText variant="label" weight="medium" style={[styles.instructions, { color: colors.textPrimary }]}>
        {formatPlacement(exerciseId)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  picture: { flexGrow: 1, flexBasis: 110, maxWidth: 220 },
  instructions: { flexGrow: 1, flexBasis: 125 },
});
