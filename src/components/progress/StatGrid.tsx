import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface Stat {
  label: string;
  /** Null omits the statistic. */
  value: number | null;
  color?: ColorName;
}

/** Labelled numbers in three columns, which wrap when the text is large. */
export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {stats.map(
        ({ label, value, color }) =>
          value !== null && (
            <View key={label} accessible style={styles.stat}>
              <AppText variant="title" color={color} isNumeric>
                {formatNumber(value)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  stat: { minWidth: '33%', flexGrow: 1, alignItems: 'center' },
});
