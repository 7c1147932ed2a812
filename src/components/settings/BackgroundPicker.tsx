import Ban from 'lucide-react-native/icons/ban';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useBackgroundPhoto } from '../../hooks/settings/useBackgroundPhoto';
import { useSettingsStore } from '../../store/settingsStore';
import { getBackgroundImage } from '../../theme/backgroundImages';
import { BUILT_IN_BACKGROUND_IDS } from '../../theme/backgrounds';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { CoverImage } from '../common/CoverImage';
import { PickerOption, PREVIEW_HEIGHT, PREVIEW_WIDTH } from './PickerOption';
import { PickerRow } from './PickerRow';
import { RowActions } from './RowActions';

const BACKGROUND_OPTIONS = ['none', 'photo', ...BUILT_IN_BACKGROUND_IDS] as const;
type BackgroundOption = (typeof BACKGROUND_OPTIONS)[number];

export function BackgroundPicker(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const selectedBackground = useSettingsStore((settings) => settings.background);
  const { photoUri, isImporting, importPhoto, removePhoto } = useBackgroundPhoto();

  function selectBackground(background: BackgroundOption): void {
    if (background === 'photo' && photoUri === null) void importPhoto();
    else void useSettingsStore.saveState({ background });
  }

  function renderPreview(background: BackgroundOption): ReactElement {
    if (background === 'none') return <Ban size={22} color={colors.textSecondary} />;
    if (background !== 'photo')
      return <CoverImage resizeMethod="resize" source={getBackgroundImage(background, isDark)} />;
    if (isImporting) return <ActivityIndicator color={colors.accent} />;
    if (photoUri === null) return <ImagePlus size={22} color={colors.accent} />;
    return <CoverImage source={{ uri: photoUri }} />;
  }

  return (
    <>
      <PickerRow
        icon={ImageIcon}
        title={t('settings:appearance.background')}
        value={t(`settings:backgrounds.${selectedBackground}`)}
        selectedIndex={BACKGROUND_OPTIONS.indexOf(selectedBackground)}
      >
        {BACKGROUND_OPTIONS.map((background) => (
          <PickerOption
            key={background}
            testID={`background-option-${background}`}
            label={t(`settings:backgrounds.${background}`)}
            isSelected={background === selectedBackground}
            onPress={() => selectBackground(background)}
          >
            <View style={styles.preview}>{renderPreview(background)}</View>
          </PickerOption>
        ))}
      </PickerRow>
      {selectedBackground === 'photo' && (
        <RowActions
          actions={[
            { label: t('settings:appearance.changePhoto'), variant: 'secondary', onPress: importPhoto },
            { label: t('settings:appearance.removePhoto'), variant: 'destructive', onPress: removePhoto },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    width: PREVIEW_WIDTH,
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
