import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFormRule, type ExerciseId } from '../../domain/exercises/catalogue';
import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { formatNumber } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { getRepNumber, type RepSelectionProps } from './RepChart';

type RepDetailsProps = RepSelectionProps & { exerciseId: ExerciseId };

export function RepDetails({ exerciseId, reps, selectedIndex, onSelect }: RepDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { BackIcon, ForwardIcon } = useDirectionalIcons();
  const { isPartial, rangeDegrees, tempoSeconds, score, faultIds } = reps[selectedIndex];
  const repNumber = getRepNumber(reps, selectedIndex);
  const rule = faultIds.length > 0 ? findFormRule(exerciseId, faultIds[0]) : undefined;
  const measurements = [
    [t('cameraSet:summary.range'), t('cameraSet:degrees', { value: rangeDegrees })],
    [
      t('cameraSet:summary.tempo'),
      t('common:amounts.seconds', { value: Math.round(tempoSeconds * 10) / 10 }),
    ],
    [t('common:labels.formScore'), formatNumber(score)],
  ];
  return (
    <View style={styles.details}>
      <View accessible aria-live="polite">
        <AppText weight="semibold">
          {isPartial ? t('cameraSet:summary.partialRep') : t('cameraSet:summary.rep', { number: repNumber })}
        </AppText>
        <AppText variant="label" weight="medium" color={rule ? 'warning' : 'success'}>
          {rule ? t(`coaching:messages.${rule.messageId}.mistake`) : t('cameraSet:summary.goodForm')}
        </AppText>
      </View>
      {measurements.map(([label, value]) => (
        <View key={label} accessible style={styles.measurement}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="label" weight="semibold" isNumeric>
            {value}
          </AppText>
        </View>
      ))}
      <View style={styles.buttons}>
        <IconButton
          icon={BackIcon}
          accessibilityLabel={t('cameraSet:summary.previousRep')}
          disabled={selectedIndex === 0}
          onPress={() => onSelect(selectedIndex - 1)}
        />
        <IconButton
          icon={ForwardIcon}
          accessibilityLabel={t('cameraSet:summary.nextRep')}
          disabled={selectedIndex === reps.length - 1}
          onPress={() => onSelect(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.md },
  measurement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm, marginTop: 'auto' },
});
