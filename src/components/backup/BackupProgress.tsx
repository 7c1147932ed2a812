import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { formatByteCount } from '../../i18n/formatByteCount';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

export function BackupProgress(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A proxy that compresses the download leaves its total unknown.
  const progress = useBackupStatusStore((status) => (status.progress?.totalBytes ? status.progress : null));
  const fraction = progress ? progress.transferredBytes / progress.totalBytes : 0;
  const label = progress
    ? t(`backup:cloud.${progress.direction}`, {
        transferred: formatByteCount(progress.transferredBytes),
        total: formatByteCount(progress.totalBytes),
      })
    : t('backup:cloud.preparing');
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <Bar
        progress={fraction}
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

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.sm,
    margin: spacing.lg,
    marginTop: 0,
  },
});
