import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardEntry, Metric } from '../../api/types';
import { useAccountSession } from '../../hooks/account/useAccountSession';
import { useOpenPersonMenu } from '../../hooks/social/useOpenPersonMenu';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../i18n/format';
import { formatAmount } from '../../i18n/formatSocial';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { Avatar } from './Avatar';

interface RankingEntryProps {
  entry: LeaderboardEntry;
  metric: Metric;
  layout: 'row' | 'podium';
}

/** Opens the person's menu when pressed. The user's own entry is outlined instead. */
export function RankingEntry({
  entry: { rank, user, value },
  metric,
  layout,
}: RankingEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPersonMenu = useOpenPersonMenu();
  const isOwn = user.id === useAccountSession().userId;
  const rowTextStyle = useIsLargeText() ? styles.stackedText : styles.inlineText;
  const isRow = layout === 'row';
  const name = isOwn ? t('social:leaderboard.you') : user.displayName;
  const amount = formatAmount(value, metric);
  const sharedProps = {
    testID: 'ranking-entry',
    accessibilityLabel: t('social:leaderboard.entry', { rank, name, amount }),
    style: [styles[layout], isOwn && styles.own],
  };
  const content = (
    <>
      {isRow && (
        <AppText weight="bold" color="textSecondary" isNumeric isCentered style={styles.rank}>
          {formatNumber(rank)}
        </AppText>
      )}
      <Avatar person={user} size={isRow ? 36 : 56} />
      <View style={isRow ? rowTextStyle : styles.podiumText}>
        <AppText
          variant={isRow ? 'body' : 'label'}
          weight="semibold"
          numberOfLines={isRow ? 1 : 2}
          isCentered={!isRow}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText
          variant="label"
          weight="medium"
          color={isOwn ? 'accent' : 'textSecondary'}
          isNumeric
          isCentered
          style={styles.amount}
        >
          {amount}
        </AppText>
      </View>
    </>
  );
  return isOwn ? (
    <View accessible {...sharedProps}>
      {content}
    </View>
  ) : (
    <PressableScale {...sharedProps} onPress={() => openPersonMenu(user)}>
      {content}
    </PressableScale>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  podium: {
    alignSelf: 'stretch',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  own: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
  rank: { minWidth: 28 },
  inlineText: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedText: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.sm },
  podiumText: { alignSelf: 'stretch', alignItems: 'center', marginTop: spacing.xs },
  amount: { flexShrink: 0, maxWidth: '100%' },
  name: { flexShrink: 1, maxWidth: '100%' },
}));
