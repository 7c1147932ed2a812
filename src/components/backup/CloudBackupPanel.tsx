import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isCorruptBackupError } from '../../api/BackupClient';
import { useIsOffline } from '../../hooks/account/useIsOffline';
import { useCloudBackup } from '../../hooks/backup/useCloudBackup';
import { useServerBackups } from '../../hooks/queries/backupQueries';
import { formatDate } from '../../i18n/format';
import { formatAccountError } from '../../i18n/formatAccountError';
import { formatByteCount } from '../../i18n/formatByteCount';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ErrorText } from '../common/ErrorText';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';
import { RowActions, type RowAction } from '../settings/RowActions';
import { BackupProgress } from './BackupProgress';

function LastBackupText(): ReactElement | null {
  const { t } = useTranslation();
  const backups = useServerBackups().data;
  if (!backups) return null;
  const { current } = backups;
  return (
    <AppText variant="label" weight="medium">
      {current
        ? t('backup:cloud.lastBackup', {
            time: formatDate(current.createdAt, { dateStyle: 'medium', timeStyle: 'short' }),
            size: formatByteCount(current.sizeBytes),
          })
        : t('backup:cloud.none')}
    </AppText>
  );
}

export function CloudBackupPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, createBackup, restoreBackup, replaceCorruptBackup } = useCloudBackup();
  const isRunning = useBackupStatusStore((status) => status.isRunning);
  const error = useBackupStatusStore((status) => status.error);
  const isHistoryOwner = useAccountStore(selectIsHistoryOwner);
  const scheduleKey = useIsOffline() ? 'offline' : 'automatic';
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  function confirmReplace(): void {
    setIsConfirmingReplace(false);
    replaceCorruptBackup();
  }

  const uploadAction: RowAction = isCorruptBackupError(error)
    ? {
        label: t('backup:replace.action'),
        variant: 'destructive',
        onPress: () => setIsConfirmingReplace(true),
      }
    : { label: t('backup:cloud.backUp'), onPress: createBackup };
  const rowProps = { title: t('backup:cloud.title'), icon: CloudUpload };
  if (!isHistoryOwner)
    return (
      <ListRow
        {...rowProps}
        subtitle={t('backup:cloud.paused')}
        onPress={() => navigation.navigate('OtherHistory')}
      />
    );
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={t(`backup:cloud.${isPro ? scheduleKey : 'requiresPro'}`)}
        trailing={!isPro && <Tag label={t('common:labels.pro')} color="proAccent" />}
      />
      <View style={styles.details}>
        <LastBackupText />
        {error !== null && <ErrorText message={formatAccountError(error)} />}
      </View>
      {isRunning ? (
        <BackupProgress />
      ) : (
        <RowActions
          actions={[
            uploadAction,
            { label: t('backup:cloud.restore'), variant: 'secondary', onPress: restoreBackup },
          ]}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingReplace}
        title={t('backup:replace.title')}
        message={t('backup:replace.message')}
        confirmLabel={t('backup:replace.action')}
        isDestructive
        onConfirm={confirmReplace}
        onClose={() => setIsConfirmingReplace(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
