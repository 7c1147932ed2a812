import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { formatNumber } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { formatRepForm, formatRepTitle, type RepSelectionProps } from './repSelection';

type RepDetailsProps = RepSelectionProps & { exerciseId: ExerciseId };

export function RepDetails({ exerciseId, reps, selectedIndex, onSelect }: RepDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { BackIcon, ForwardIcon } = useDirectionalIcons();
  const { rangeDegrees, tempoSeconds, score, faultIds } = reps[selectedIndex];
  const measurements = [
    [t('cameraSet:summary.range'), t('cameraSet:degrees', { value: rangeDegrees })],
    [
      t('cameraSet:summary.tempo'),
      t('common:amounts.seconds', { value: Math.round(tempoSeconds * 10) / 10 }),
    ],
    [t('common:labels.formScore'), formatNumber(score)],
  ];

  function selectRep(index: number): void {
    onSelect(index);
    screenReader.announceText(`${formatRepTitle(reps, index)}\n${formatRepForm(exerciseId, reps[index])}`);
  }

  return (
    <View style={styles.details}>
      <View accessible>
        <AppText weight="semibold">{formatRepTitle(reps, selectedIndex)}</AppText>
        <AppText variant="label" weight="medium" color={faultIds.length > 0 ? 'warning' : 'success'}>
          {formatRepForm(exerciseId, reps[selectedIndex])}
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
          onPress={() => selectRep(selectedIndex - 1)}
        />
        <IconButton
          icon={ForwardIcon}
          accessibilityLabel={t('cameraSet:summary.nextRep')}
          disabled={selectedIndex === reps.length - 1}
          onPress={() => selectRep(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, gap: spacing.md },
  measurement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm, marginTop: 'auto' },
});
