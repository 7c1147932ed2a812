import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { IconTile } from '../common/IconTile';
import { Avatar } from './Avatar';

interface InviteHeroProps {
  inviterName: string;
  title: string;
  message: string;
  rewardMessage?: string;
}

export function InviteHero({ inviterName, title, message, rewardMessage }: InviteHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <FadeInView style={styles.hero}>
      <View style={styles.halo}>
        <View style={styles.halo}>
          <Avatar person={{ displayName: inviterName }} size={104} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {rewardMessage !== undefined && (
        <Card style={styles.reward}>
          <IconTile icon={Gift} color="proAccent" size={44} />
          <AppText weight="semibold" style={styles.rewardText}>
            {rewardMessage}
          </AppText>
        </Card>
      )}
    </FadeInView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  halo: { padding: spacing.lg, borderRadius: radius.full, borderWidth: 1, borderColor: colors.border },
  reward: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: applyOpacity(colors.proAccent, 0.35),
    backgroundColor: applyOpacity(colors.proAccent, TINT_OPACITY / 2),
  },
  rewardText: { flexShrink: 1 },
}));
