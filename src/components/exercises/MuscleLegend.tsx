import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '../../domain/exercises/catalogue';
import { joinDetails } from '../../i18n/format';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** The colours of the lit figure, which are the same in every theme. */
const MUSCLE_ROLES = [
  { role: 'primaryMuscles', color: '#E8392E' },
  { role: 'secondaryMuscles', color: '#EC9A7C' },
] as const;

export function MuscleLegend({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.legend}>
      {MUSCLE_ROLES.filter(({ role }) => exercise[role].length > 0).map(({ role, color }) => (
        <View key={role} accessible style={styles.group}>
          <View style={styles.title}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="caption" color="textSecondary">
              {t(`library:detail.${role}`)}
            </AppText>
          </View>
          <AppText variant="label" weight="medium">
            {joinDetails(exercise[role].map((muscleId) => t(`catalogue:muscles.${muscleId}`)))}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  group: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.full },
});
