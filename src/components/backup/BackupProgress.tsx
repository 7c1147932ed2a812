import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { formatByteCount } from '../../i18n/formatSocial';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

export function BackupProgress(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A proxy that compresses the download leaves its total unknown.
  const progress = useBackupStatusStore((status) => (status.progress?.totalBytes ? status.progress : null));
  const label = progress
    ? t(`backup:cloud.${progress.direction}`, {
        transferred: formatByteCount(progress.transferredBytes),
        total: formatByteCount(progress.totalBytes),
      })
    : t('backup:cloud.preparing');
  return (
    <View accessible role="progressbar" accessibilityLabel={label} style={styles.container}>
      <Bar
        progress={progress ? progress.transferredBytes / progress.totalBytes : 0}
        width={null}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={applyOpacity(colors.accent, TINT_OPACITY)}
      />
      <AppText variant="label" color="textSecondary" isNumeric>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: 44, justifyContent: 'center', gap: spacing.sm } });
