import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextField, type TextFieldProps } from '../common/TextField';

/** A short number field beside its label, with the error across the full width. */
export function NumberRow({ errorMessage, ...fieldProps }: TextFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText aria-hidden weight="medium" style={styles.label}>
          {fieldProps.label}
        </AppText>
        <TextField
          isLabelHidden
          selectTextOnFocus
          returnKeyType="done"
          weight="semibold"
          containerStyle={styles.field}
          style={styles.input}
          {...fieldProps}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="label" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  field: { width: 124 },
  input: { fontSize: 18, textAlign: 'center' },
});
