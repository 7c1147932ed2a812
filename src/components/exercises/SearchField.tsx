import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <TextField
        testID="exercise-search"
        role="searchbox"
        label={t('library:search.label')}
        placeholder={t('library:search.label')}
        isLabelHidden
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.textSecondary} />
      </View>
      {query !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          isPlain
          accessibilityLabel={t('library:search.clear')}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', start: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
});
