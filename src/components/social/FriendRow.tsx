import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Friend } from '../../api/types';
import { useCheer } from '../../hooks/social/useCheer';
import { useOpenPersonMenu } from '../../hooks/social/useOpenPersonMenu';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTotals } from '../../i18n/formatSocial';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { BarMeter } from '../common/BarMeter';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Avatar } from './Avatar';

/** `maxRepCount` is the week's best among friends, and fills the bar. */
export function FriendRow({ friend, maxRepCount }: { friend: Friend; maxRepCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const openPersonMenu = useOpenPersonMenu();
  const { isCheeredToday, sendCheer } = useCheer(friend);
  const { displayName, weekTotals } = friend;
  const totalsText = weekTotals ? formatTotals(weekTotals) : t('social:friends.hidden');
  return (
    <View style={styles.row}>
      <PressableScale
        testID="friend-row"
        accessibilityLabel={`${displayName}, ${totalsText}`}
        onPress={() => openPersonMenu(friend)}
        style={styles.person}
      >
        <Avatar person={friend} size={44} />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={isLargeText ? 2 : 1}>
            {displayName}
          </AppText>
          {weekTotals && (
            <View aria-hidden>
              <BarMeter
                fraction={weekTotals.reps / maxRepCount}
                accessibilityLabel={t('social:metrics.reps')}
              />
            </View>
          )}
          <AppText variant="caption" color="textSecondary">
            {totalsText}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon={PartyPopper}
        color={isCheeredToday ? 'textOnAccent' : 'accent'}
        accessibilityLabel={t('social:cheers.cheerPerson', { name: displayName })}
        aria-selected={isCheeredToday}
        onPress={sendCheer}
        style={isCheeredToday ? styles.cheered : styles.notCheered}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  cheered: { backgroundColor: colors.accent },
  notCheered: { backgroundColor: colors.surfaceElevated },
}));
