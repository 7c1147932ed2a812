import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../../components/account/AccountSettings';
import { BackupSettings } from '../../components/backup/BackupSettings';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { ReminderSettings } from '../../components/integrations/ReminderSettings';
import { SyncSettings } from '../../components/integrations/SyncSettings';
import { ProStatusCard } from '../../components/pro/ProStatusCard';
import { AboutSettings } from '../../components/settings/AboutSettings';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings';
import { AppVersion } from '../../components/settings/AppVersion';
import { CameraSettings } from '../../components/settings/CameraSettings';
import { DeviceSettings } from '../../components/settings/DeviceSettings';
import { ProfileSettings } from '../../components/settings/ProfileSettings';
import { useIsTablet } from '../../hooks/useIsTablet';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <Screen title={t('settings:title')} navigationButton="back" isWide={isTablet}>
      <Columns
        start={
          <>
            <ProStatusCard />
            <ProfileSettings />
            <CameraSettings />
            <DeviceSettings />
            <AppearanceSettings />
          </>
        }
        end={
          <>
            <ReminderSettings />
            <SyncSettings />
            <BackupSettings />
            <AccountSettings />
            <AboutSettings />
            <AppVersion />
          </>
        }
      />
    </Screen>
  );
}
