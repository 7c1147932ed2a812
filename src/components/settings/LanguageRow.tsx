import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/language/useLanguage';
import { LANGUAGE_DETAILS, LANGUAGES, type LanguageSetting } from '../../i18n/languages';
import { useSettingsStore } from '../../store/settingsStore';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const activeLanguage = useLanguage();
  const selectedSetting = useSettingsStore((settings) => settings.language);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings:language.title')}
        value={LANGUAGE_DETAILS[activeLanguage].name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('settings:language.title')}
        message={t('settings:language.restartNote')}
        values={LANGUAGE_SETTINGS}
        selectedValue={selectedSetting}
        formatValue={(setting) =>
          setting === 'system' ? t('settings:language.system') : LANGUAGE_DETAILS[setting].name
        }
        onSelect={(language) => void useSettingsStore.saveState({ language })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
