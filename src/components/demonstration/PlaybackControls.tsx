import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import type { PlayerStore } from './playerStore';
import { Scrubber } from './Scrubber';

const HALF_SPEED = 0.5;

export function PlaybackControls({ store }: { store: PlayerStore }): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useStore(store, (state) => state.isPlaying);
  const isHalfSpeed = useStore(store, (state) => state.speed === HALF_SPEED);
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        accessibilityLabel={t(isPlaying ? 'demonstration:controls.pause' : 'demonstration:controls.play')}
        onPress={() => store.setState({ isPlaying: !isPlaying })}
      />
      <Scrubber store={store} />
      <Chip
        label={t('demonstration:controls.speed', { speed: HALF_SPEED })}
        isSelected={isHalfSpeed}
        onPress={() => store.setState({ speed: isHalfSpeed ? 1 : HALF_SPEED })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
