import Bug from 'lucide-react-native/icons/bug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { SwitchRow } from '../common/SwitchRow';

export function CrashReportRow(): ReactElement | null {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isEnabled, setIsEnabled] = useState(() => crashReporter.isEnabled());

  function saveChoice(isOn: boolean): void {
    setIsEnabled(isOn);
    void crashReporter.setEnabled(isOn);
  }

  if (!crashReporter.isAvailable) return null;
  return (
    <SwitchRow
      icon={Bug}
      title={t('integrations:crashReports.title')}
      subtitle={t('integrations:crashReports.subtitle')}
      isOn={isEnabled}
      onChange={saveChoice}
    />
  );
}
