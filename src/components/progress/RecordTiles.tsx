import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PersonalRecord } from '../../domain/progress/records';
import { useWeightUnit } from '../../hooks/progress/useWeightUnit';
import { formatMediumDate, formatMetricValue } from '../../i18n/formatProgress';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

/** One exercise's records. Each tile opens the session that set it. */
export function RecordTiles({ records }: { records: readonly PersonalRecord[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useWeightUnit();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {records.map(({ kind, value, date, sessionId }) => {
        const label = t(`progress:metrics.${kind}`);
        const valueText = formatMetricValue(kind, value, unit);
        return (
          <PressableScale
            key={kind}
            accessibilityLabel={[label, valueText, formatMediumDate(date)].join(', ')}
            accessibilityHint={t('progress:records.openSession')}
            onPress={() => navigation.navigate('SessionDetail', { sessionId })}
            style={styles.tile}
          >
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="subheading" weight="bold" color="proAccent" isNumeric>
              {valueText}
            </AppText>
            <AppText variant="caption" weight="regular" color="textSecondary">
              {formatMediumDate(date)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 96,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceElevated,
  },
}));
