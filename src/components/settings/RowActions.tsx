import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';

export type RowAction = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'onPress'>;

/** Buttons for the `ListRow` above them. They share a line, and wrap when their labels are long. */
export function RowActions({ actions }: { actions: RowAction[] }): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} isCompact style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
