import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { ErrorText } from './ErrorText';
import { TextField, type TextFieldProps } from './TextField';

/** One of several number fields in a row. It is too narrow for its error, which `NumberCellErrors` shows. */
export function NumberCell({ errorMessage, ...fieldProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <TextField
      selectTextOnFocus
      returnKeyType="done"
      weight="semibold"
      maxFontSizeMultiplier={1.3}
      accessibilityHint={errorMessage}
      containerStyle={styles.container}
      style={[styles.input, errorMessage !== undefined && styles.invalid]}
      {...fieldProps}
    />
  );
}

interface NumberCellErrorsProps {
  messages: (string | undefined)[];
  style?: StyleProp<TextStyle>;
}

export function NumberCellErrors({ messages, style }: NumberCellErrorsProps): ReactElement {
  const distinctMessages = [...new Set(messages.filter(Boolean))];
  return <ErrorText message={distinctMessages.join('\n')} style={style} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    borderRadius: radius.small,
    textAlign: 'center',
  },
  // The width marks the field for users who cannot distinguish the colour.
  invalid: { borderWidth: 2.5, borderColor: colors.error },
}));
