import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isCorruptBackupError } from '../../api/BackupClient';
import { useIsOffline } from '../../hooks/account/useIsOffline';
import { useCloudBackup } from '../../hooks/backup/useCloudBackup';
import { useServerBackups } from '../../hooks/queries/profileQueries';
import { formatDate } from '../../i18n/format';
import { formatAccountError } from '../../i18n/formatAccountError';
import { formatByteCount } from '../../i18n/formatSocial';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';
import { useBackupStatusStore } from '../../store/backupStatusStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';
import { BackupProgress } from './BackupProgress';

function BackupStatusText(): ReactElement | null {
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
  const proStatusKey = useIsOffline() ? 'offline' : 'automatic';
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  function confirmReplace(): void {
    setIsConfirmingReplace(false);
    replaceCorruptBackup();
  }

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
        subtitle={t(`backup:cloud.${isPro ? proStatusKey : 'requiresPro'}`)}
        trailing={!isPro && <Tag label={t('common:labels.pro')} color="proAccent" />}
      />
      <View style={styles.details}>
        <BackupStatusText />
        {error !== null && (
          <AppText role="alert" variant="label" color="error">
            {formatAccountError(error)}
          </AppText>
        )}
        {isRunning ? (
          <BackupProgress />
        ) : (
          <View style={styles.actions}>
            {isCorruptBackupError(error) ? (
              <Button
                label={t('backup:replace.action')}
                variant="destructive"
                isCompact
                style={styles.action}
                onPress={() => setIsConfirmingReplace(true)}
              />
            ) : (
              <Button
                label={t('backup:cloud.backUp')}
                isCompact
                style={styles.action}
                onPress={createBackup}
              />
            )}
            <Button
              label={t('backup:cloud.restore')}
              variant="secondary"
              isCompact
              style={styles.action}
              onPress={restoreBackup}
            />
          </View>
        )}
      </View>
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
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
