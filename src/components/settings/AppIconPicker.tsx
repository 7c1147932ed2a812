import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '../../hooks/pro/useProGate';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';
import { APP_ICON_IDS, DEFAULT_APP_ICON_ID, type AppIconId } from '../../theme/appIcons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { AppIconPreview } from './AppIconPreview';
import { PickerOption, PREVIEW_WIDTH } from './PickerOption';
import { PickerRow } from './PickerRow';

export function AppIconPicker(): ReactElement | null {
  const { t } = useTranslation();
  const { appIcons } = useServices();
  const { isPro, requirePro } = useProGate();
  const [selectedIconId, setSelectedIconId] = useState(() => appIcons.getIconId());
  const [unconfirmedIconId, setUnconfirmedIconId] = useState<AppIconId | null>(null);
  if (!appIcons.isAvailable) return null;

  function applyIcon(iconId: AppIconId): void {
    setUnconfirmedIconId(null);
    appIcons.setIcon(iconId).then(
      () => setSelectedIconId(iconId),
      () => showToast({ message: t('settings:appearance.iconFailed') }),
    );
  }

  function selectIcon(iconId: AppIconId): void {
    if (iconId === selectedIconId) return;
    const startChange = appIcons.closesAppOnChange ? setUnconfirmedIconId : applyIcon;
    if (iconId === DEFAULT_APP_ICON_ID) startChange(iconId);
    else requirePro(() => startChange(iconId));
  }

  return (
    <>
      <PickerRow
        icon={LayoutGrid}
        title={t('settings:appearance.appIcon')}
        value={t(`settings:appIcons.${selectedIconId}`)}
        selectedIndex={APP_ICON_IDS.indexOf(selectedIconId)}
      >
        {APP_ICON_IDS.map((iconId) => (
          <PickerOption
            key={iconId}
            testID={`app-icon-${iconId}`}
            label={t(`settings:appIcons.${iconId}`)}
            isSelected={iconId === selectedIconId}
            isLocked={iconId !== DEFAULT_APP_ICON_ID && !isPro}
            onPress={() => selectIcon(iconId)}
          >
            <AppIconPreview iconId={iconId} size={PREVIEW_WIDTH} />
          </PickerOption>
        ))}
      </PickerRow>
      {unconfirmedIconId && (
        <ConfirmSheet
          isOpen
          title={t('settings:appearance.appIcon')}
          message={t('settings:appearance.iconClosesApp')}
          confirmLabel={t('settings:appearance.changeIcon')}
          onConfirm={() => applyIcon(unconfirmedIconId)}
          onClose={() => setUnconfirmedIconId(null)}
        />
      )}
    </>
  );
}
