import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateSetTotals } from '../../domain/progress/totals';
import { parseSets, type ManualLogValues } from '../../domain/training/manualLog';
import { formatWeight } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailList } from '../common/DetailList';

interface FinishBarProps {
  label: string;
  onFinish(): void;
}

export function FinishBar({ label, onFinish }: FinishBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<ManualLogValues>();
  const [exercises, unit] = useWatch({ control, name: ['exercises', 'unit'] });
  if (exercises.length === 0) return null;

  const sets = parseSets({ exercises, unit });
  const { reps, holdSeconds, volumeKg } = calculateSetTotals(sets);
  const totals = [
    (reps > 0 || holdSeconds === 0) && t('common:amounts.reps', { count: reps }),
    holdSeconds > 0 && t('common:amounts.seconds', { value: holdSeconds }),
    volumeKg > 0 && formatWeight(volumeKg, unit, 0),
  ];
  return (
    <View style={styles.bar}>
      <View accessible testID="log-totals" style={styles.totals}>
        <AppText variant="subheading">{t('common:amounts.sets', { count: sets.length })}</AppText>
        <DetailList details={totals.filter((total) => total !== false)} />
      </View>
      <Button label={label} onPress={onFinish} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  totals: { flex: 1 },
  button: { minWidth: '38%', maxWidth: '55%' },
});
