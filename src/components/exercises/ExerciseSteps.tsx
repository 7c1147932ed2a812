import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { formatNumber } from '../../i18n/format';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const STEP_NAMES = ['setup', 'movement', 'finish'] as const;

export function ExerciseSteps({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.steps}>
      {STEP_NAMES.map((stepName, index) => (
        <View key={stepName} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" weight="bold" color="accent" maxFontSizeMultiplier={1.3}>
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <AppText style={styles.text}>{t(`catalogue:exercises.${exerciseId}.steps.${stepName}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.accent, TINT_OPACITY),
  },
  text: { flex: 1, paddingTop: 2 },
}));
