import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** A row of short facts. It wraps between facts, so that a number stays with its unit. */
export function DetailList({ details }: { details: readonly string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {details.map((detail) => (
        <AppText key={detail} variant="label" color="textSecondary">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md } });
