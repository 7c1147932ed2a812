import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import type { PlayerStore } from './playerStore';

const PRESET_NAMES = ['front', 'side'] as const;

export function ViewpointPresets({ store }: { store: PlayerStore }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const defaultViewpoint = useStore(store, (state) => state.defaultViewpoint);
  const isDefault = useStore(store, (state) => state.viewpoint === defaultViewpoint);
  const selectedName = useStore(store, (state) =>
    PRESET_NAMES.find((name) => state.presets[name] === state.viewpoint),
  );
  return (
    <View style={styles.row}>
      <View style={styles.hint}>
        {isDefault ? (
          <>
            <Rotate3d size={16} color={colors.textSecondary} />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              style={styles.hintText}
            >
              {t('demonstration:controls.orbitHint')}
            </AppText>
          </>
        ) : (
          <IconButton
            icon={RotateCcw}
            color="textSecondary"
            isPlain
            accessibilityLabel={t('demonstration:controls.resetView')}
            onPress={() => store.setState({ viewpoint: defaultViewpoint })}
          />
        )}
      </View>
      {PRESET_NAMES.map((name) => (
        <Chip
          key={name}
          label={t(`demonstration:controls.${name}`)}
          isSelected={name === selectedName}
          onPress={() => store.setState(({ presets }) => ({ viewpoint: presets[name] }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
});
