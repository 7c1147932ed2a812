import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Logo size={36} colors={colors} />
      <AppText weight="semibold">{t('common:appName')}</AppText>
      <AppText testID="app-version" variant="caption" color="textSecondary" selectable>
        {t('settings:about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', paddingVertical: spacing.md } });
