import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { exportToHealthStore, useHealthExportStore } from '../../store/integrations/healthExport';
import { SwitchRow } from '../common/SwitchRow';
import { RowNotice } from '../settings/RowNotice';

interface HealthRowProps {
  isDenied: boolean;
  requestAccess(): Promise<void>;
}

/** The switch stays on after a denial, so that export starts as soon as access is granted outside the app. */
export function HealthRow({ isDenied, requestAccess }: HealthRowProps): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const { provider } = healthStore;
  const isEnabled = useHealthExportStore((state) => state.isEnabled);
  const hasFailedSave = useHealthExportStore((state) => state.hasFailedSave);

  async function setEnabled(isOn: boolean): Promise<void> {
    if (isOn) await requestAccess();
    await useHealthExportStore.saveState({ isEnabled: isOn });
  }

  return (
    <>
      <SwitchRow
        icon={Heart}
        title={t(`integrations:health.${provider}.name`)}
        subtitle={t('integrations:health.subtitle')}
        isOn={isEnabled}
        onChange={(isOn) => void setEnabled(isOn)}
      />
      {isEnabled && isDenied && (
        <RowNotice
          message={t(`integrations:health.${provider}.denied`)}
          action={{
            label: t(`integrations:health.${provider}.open`),
            onPress: () => void healthStore.openAccessSettings(),
          }}
        />
      )}
      {isEnabled && !isDenied && hasFailedSave && (
        <RowNotice
          message={t('integrations:health.saveFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => void exportToHealthStore(healthStore) }}
        />
      )}
    </>
  );
}
