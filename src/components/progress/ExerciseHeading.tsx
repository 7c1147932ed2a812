import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

interface ExerciseHeadingProps {
  exerciseId: ExerciseId;
  subtitle: string;
  trailing?: ReactNode;
}

export function ExerciseHeading({ exerciseId, subtitle, trailing }: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <ExerciseThumbnail exerciseId={exerciseId} size={48} />
      <View style={styles.text}>
        <AppText weight="semibold">{t(`catalogue:exercises.${exerciseId}.name`)}</AppText>
        <AppText variant="label" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
