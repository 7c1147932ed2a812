import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInviteSharing } from '../../hooks/social/useInviteSharing';
import { spacing } from '../../theme/tokens';
import { TintedCard } from '../artwork/TintedCard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { PasteInviteButton } from './PasteInviteButton';
import { SentInvites } from './SentInvites';

export function InvitePanel(): ReactElement {
  const { t } = useTranslation();
  const { isRunning, shareLink, copyLink } = useInviteSharing();
  return (
    <>
      <TintedCard color="proAccent">
        <View style={styles.row}>
          <IconTile icon={Gift} color="proAccent" size={48} />
          <View style={styles.fill}>
            <AppText role="heading" weight="semibold">
              {t('social:invite.title')}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {t('social:invite.message')}
            </AppText>
          </View>
        </View>
        <View style={styles.row}>
          <Button
            label={t('social:invite.share')}
            icon={Share2}
            isCompact
            isLoading={isRunning}
            style={styles.fill}
            onPress={shareLink}
          />
          <IconButton icon={Copy} accessibilityLabel={t('social:invite.copy')} onPress={copyLink} />
        </View>
      </TintedCard>
      <SentInvites />
      <PasteInviteButton />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
