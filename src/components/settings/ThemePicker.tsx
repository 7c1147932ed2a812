import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProGate } from '../../hooks/pro/useProGate';
import { useSettingsStore } from '../../store/settingsStore';
import { THEME_IDS, THEMES } from '../../theme/themes';
import { PickerOption } from './PickerOption';
import { PickerRow } from './PickerRow';
import { ThemePreview } from './ThemePreview';

const THEME_OPTIONS = ['system', ...THEME_IDS] as const;
type ThemeOption = (typeof THEME_OPTIONS)[number];

function isProTheme(theme: ThemeOption): boolean {
  return theme !== 'system' && THEMES[theme].proOnly;
}

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const { isPro, requirePro } = useProGate();
  const selectedTheme = useSettingsStore((settings) => settings.theme);

  function selectTheme(theme: ThemeOption): void {
    if (theme === selectedTheme) return;
    const saveTheme = (): void => void useSettingsStore.saveState({ theme });
    if (isProTheme(theme)) requirePro(saveTheme);
    else saveTheme();
  }

  return (
    <PickerRow
      icon={Palette}
      title={t('settings:appearance.theme')}
      value={t(`settings:themes.${selectedTheme}`)}
      selectedIndex={THEME_OPTIONS.indexOf(selectedTheme)}
    >
      {THEME_OPTIONS.map((theme) => (
        <PickerOption
          key={theme}
          testID={`theme-${theme}`}
          label={t(`settings:themes.${theme}`)}
          isSelected={theme === selectedTheme}
          isLocked={isProTheme(theme) && !isPro}
          onPress={() => selectTheme(theme)}
        >
          <ThemePreview themeId={theme === 'system' ? 'midnight' : theme} />
          {theme === 'system' && (
            <View style={styles.lightHalf}>
              <ThemePreview themeId="daylight" />
            </View>
          )}
        </PickerOption>
      ))}
    </PickerRow>
  );
}

const styles = StyleSheet.create({ lightHalf: { position: 'absolute', width: '50%', overflow: 'hidden' } });
