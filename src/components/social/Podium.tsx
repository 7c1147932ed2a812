import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

export const PODIUM_SIZE = 3;

const RANK_STYLES: { height: number; color: ColorName }[] = [
  { height: 76, color: 'proAccent' },
  { height: 56, color: 'textSecondary' },
  { height: 44, color: 'warning' },
];
/** Entry indexes from start to end, with the best entry in the middle. */
const DISPLAY_ORDER = [1, 0, 2];

interface PodiumProps {
  /** `PODIUM_SIZE` entries, best first. Tied entries share a rank. */
  entries: { rank: number; content: ReactNode }[];
}

export function Podium({ entries }: PodiumProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.map((index) => {
        const { rank, content } = entries[index];
        const { height, color } = RANK_STYLES[rank - 1] ?? RANK_STYLES[index];
        return (
          <View key={index} style={styles.column}>
            {rank === 1 && <Crown size={22} color={colors.proAccent} fill={colors.proAccent} />}
            {content}
            <LinearGradient
              colors={[applyOpacity(colors[color], 0.34), applyOpacity(colors[color], 0.02)]}
              style={[styles.step, { height }]}
            >
              <AppText variant="title" isNumeric aria-hidden>
                {formatNumber(rank)}
              </AppText>
            </LinearGradient>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
});
