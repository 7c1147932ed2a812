import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

/** The column widths that a card's header and its set rows share. */
export const setColumns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
  number: { width: 36, textAlign: 'center' },
  value: { flex: 1, textAlign: 'center' },
  check: { width: MIN_TOUCH_SIZE },
});
