import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useProgress } from '../../hooks/progress/useProgress';
import { useStreak } from '../../hooks/progress/useStreak';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { LevelRing } from './LevelRing';
import { LevelSheet } from './LevelSheet';
import { StreakSheet } from './StreakSheet';

/** At the default text size. Two tiles of this width fit a 320 pt screen. */
const MIN_TILE_WIDTH = 128;

interface HeaderTileProps {
  testID: string;
  title: string;
  subtitle: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

function HeaderTile({ title, subtitle, children, ...pressableProps }: HeaderTileProps): ReactElement {
  return (
    <PressableCard accessibilityLabel={[title, subtitle].join(', ')} {...pressableProps}>
      {children}
      <View style={styles.text}>
        <AppText variant="label" weight="semibold">
          {title}
        </AppText>
        <AppText variant="caption" weight="regular" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </PressableCard>
  );
}

/** The level and the streak. Each opens a sheet with its rules. */
export function ProgressHeader(): ReactElement {
  const { t } = useTranslation();
  const { level } = useProgress();
  const streak = useStreak();
  const [openSheet, setOpenSheet] = useState<'level' | 'streak' | null>(null);
  const isTablet = useIsTablet();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const iconSize = isCompact ? 30 : 40;
  const tileStyle = [styles.tile, isCompact && styles.compactTile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <HeaderTile
        testID="level-tile"
        title={t('progress:level.title', { level: level.level })}
        subtitle={t('progress:level.remainingXp', { xp: level.xpToNextLevel })}
        style={tileStyle}
        onPress={() => setOpenSheet('level')}
      >
        <LevelRing level={level.level} fraction={level.fraction} size={iconSize} />
      </HeaderTile>
      <HeaderTile
        testID="streak-tile"
        title={t('progress:streak.title', { count: streak.current })}
        subtitle={t('progress:streak.freezeCount', { count: streak.freezes })}
        style={tileStyle}
        onPress={() => setOpenSheet('streak')}
      >
        <IconTile icon={Flame} color={streak.current > 0 ? 'warning' : 'textSecondary'} size={iconSize} />
      </HeaderTile>
      {openSheet === 'level' && <LevelSheet progress={level} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'streak' && <StreakSheet streak={streak} onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  compactTile: { gap: 6, paddingHorizontal: spacing.sm },
  tabletRow: { gap: spacing.lg },
  text: { flexShrink: 1 },
});
