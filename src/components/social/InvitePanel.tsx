import { LinearGradient } from 'expo-linear-gradient';
import Copy from 'lucide-react-native/icons/copy';
import Gift from 'lucide-react-native/icons/gift';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInviteSharing } from '../../hooks/social/useInviteSharing';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { PasteInviteButton } from './PasteInviteButton';
import { SentInvites } from './SentInvites';

export function InvitePanel(): ReactElement {
  const { t } = useTranslation();
  const { proAccent } = useTheme().colors;
  const { isRunning, shareLink, copyLink } = useInviteSharing();
  return (
    <>
      <Card style={[styles.card, { borderColor: applyOpacity(proAccent, 0.35) }]}>
        <LinearGradient
          colors={[applyOpacity(proAccent, TINT_OPACITY), applyOpacity(proAccent, 0)]}
          style={StyleSheet.absoluteFill}
        />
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
      </Card>
      <SentInvites />
      <PasteInviteButton />
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
