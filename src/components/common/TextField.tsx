import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useScript } from '../../hooks/language/useScript';
import { radius, spacing, type FontWeight } from '../../theme/tokens';
import { getFontStyle } from '../../theme/typography';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  weight?: FontWeight;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  weight = 'medium',
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { i18n } = useTranslation();
  const script = useScript();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      <TextInput
        accessibilityLabel={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          getFontStyle(script, weight),
          // React Native mirrors the alignment of a Text, but not of a TextInput.
          { textAlign: i18n.dir() === 'rtl' ? 'right' : 'left' },
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: spacing.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceElevated,
    color: colors.textPrimary,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
