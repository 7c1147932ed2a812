import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupItems } from '../../domain/progress/collections';
import type { PersonalRecord } from '../../domain/progress/records';
import { useWeightUnit } from '../../hooks/progress/useWeightUnit';
import { formatMetricValue } from '../../i18n/formatProgress';
import { applyOpacity } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function NewRecords({ records }: { records: readonly PersonalRecord[] }): ReactElement {
  const { t } = useTranslation();
  const unit = useWeightUnit();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {[...groupItems(records, (record) => record.exerciseId)].map(([exerciseId, exerciseRecords]) => (
        <View key={exerciseId} style={styles.exercise}>
          <View style={styles.heading}>
            <IconTile icon={Trophy} color="proAccent" size={28} />
            <AppText weight="semibold" style={styles.name}>
              {t(`catalogue:exercises.${exerciseId}.name`)}
            </AppText>
          </View>
          <View style={styles.records}>
            {exerciseRecords.map(({ kind, value, previousValue }) => (
              <View key={kind} accessible style={styles.record}>
                <AppText variant="caption" color="textSecondary">
                  {t(`progress:metrics.${kind}`)}
                </AppText>
                <AppText variant="heading" weight="bold" color="proAccent">
                  {formatMetricValue(kind, value, unit)}
                </AppText>
                <AppText variant="caption" weight="regular" color="textSecondary">
                  {previousValue === null
                    ? t('progress:records.first')
                    : t('progress:records.previous', { value: formatMetricValue(kind, previousValue, unit) })}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.xl, borderColor: applyOpacity(colors.proAccent, 0.45) },
  exercise: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  records: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  record: { minWidth: '31%' },
}));
