import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { disableCloudSync, enableCloudSync, syncWithCloud } from '../../store/integrations/cloudSync';
import {
  useCloudStatusStore,
  useCloudSyncStore,
  type SyncProblem,
} from '../../store/integrations/cloudSyncStore';
import { SwitchRow } from '../common/SwitchRow';
import { RowNotice } from '../settings/RowNotice';

function SyncProblemNotice({ problem }: { problem: SyncProblem }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { provider } = services.platformCloud;

  function startSignIn(): void {
    if (provider === 'iCloud') void services.systemSettings.openAppSettings();
    else void enableCloudSync(services);
  }

  if (problem === 'notDownloaded')
    return <RowNotice icon={CloudDownload} color="accent" message={t('integrations:cloud.notDownloaded')} />;
  if (problem === 'newerVersion') return <RowNotice message={t('integrations:cloud.newerVersion')} />;
  const action =
    problem === 'signedOut'
      ? { label: t(`integrations:cloud.${provider}.signIn`), onPress: startSignIn }
      : { label: t('common:actions.retry'), onPress: () => void syncWithCloud(services) };
  return <RowNotice message={t(`integrations:cloud.${provider}.${problem}`)} action={action} />;
}

export function CloudSyncRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { isEnabled, lastSyncedAt } = useCloudSyncStore();
  const { isSyncing, problem } = useCloudStatusStore();

  function formatStatus(): string {
    if (!isEnabled) return t('integrations:cloud.subtitle');
    if (isSyncing) return t('integrations:cloud.syncing');
    if (lastSyncedAt === null) return t('integrations:cloud.neverSynced');
    const time = formatDate(lastSyncedAt, {
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
    return t('integrations:cloud.lastSync', { time });
  }

  return (
    <>
      <SwitchRow
        icon={Cloud}
        title={t(`integrations:cloud.${services.platformCloud.provider}.name`)}
        subtitle={formatStatus()}
        isOn={isEnabled}
        onChange={(isOn) => (isOn ? void enableCloudSync(services) : disableCloudSync())}
      />
      {isEnabled && problem && <SyncProblemNotice problem={problem} />}
    </>
  );
}
