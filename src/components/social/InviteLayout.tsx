import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { ArtworkArea } from '../artwork/ArtworkArea';
import { ArtworkScreen } from '../artwork/ArtworkScreen';
import { TintedCard } from '../artwork/TintedCard';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { InviteArtwork } from './InviteArtwork';

interface InviteLayoutProps {
  inviterName: string;
  isAccepted: boolean;
  title: string;
  message: string;
  rewardMessage?: string;
  actions: ReactNode;
}

export function InviteLayout({
  inviterName,
  isAccepted,
  title,
  message,
  rewardMessage,
  actions,
}: InviteLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <ArtworkScreen
      navigationButton="close"
      artwork={
        <ArtworkArea minHeight={140}>
          {(size) => <InviteArtwork inviterName={inviterName} isAccepted={isAccepted} size={size} />}
        </ArtworkArea>
      }
      actions={actions}
    >
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {rewardMessage !== undefined && (
        <TintedCard color="proAccent" style={styles.reward}>
          <IconTile icon={Gift} color="proAccent" size={44} />
          <AppText weight="semibold" style={styles.rewardText}>
            {rewardMessage}
          </AppText>
        </TintedCard>
      )}
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  reward: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  rewardText: { flex: 1 },
});
