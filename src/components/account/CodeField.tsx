import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../domain/social/signInFields';
import { leftToRightStyle, radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';

/** On Android, `one-time-code` asks for a code from SMS. */
const AUTOFILL_HINT = Platform.OS === 'android' ? 'email-otp' : 'one-time-code';

interface CodeFieldProps {
  code: string;
  errorMessage?: string;
  onChangeText(text: string): void;
}

/** One box per digit, under a single transparent input that handles typing, paste and autofill. */
export function CodeField({ code, errorMessage, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {/* Digits read left to right in every language. */}
      <View style={[styles.boxes, leftToRightStyle]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              errorMessage !== undefined && styles.invalid,
              index === code.length && styles.current,
            ]}
          >
            <AppText variant="title" isNumeric>
              {code[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          testID="code-field"
          accessibilityLabel={t('account:code.label')}
          value={code}
          onChangeText={onChangeText}
          autoFocus
          caretHidden
          autoComplete={AUTOFILL_HINT}
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={styles.input}
        />
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  current: { borderColor: colors.accent, borderWidth: 2 },
  invalid: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.surfaceElevated },
}));
