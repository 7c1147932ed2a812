import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { TextField, type TextFieldProps } from '../common/TextField';

const FIELD_WIDTH = 116;
const MAX_FONT_SCALE = 1.4;

/** A short number field beside its label, with the error across the full width. */
export function NumberRow({ errorMessage, ...fieldProps }: TextFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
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
          containerStyle={{ width: FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          {...fieldProps}
        />
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  input: { fontSize: 18, textAlign: 'center' },
});
