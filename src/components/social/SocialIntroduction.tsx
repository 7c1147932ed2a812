import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ArtworkArea, type ArtworkSize } from '../artwork/ArtworkArea';
import { ArtworkScreen } from '../artwork/ArtworkScreen';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';
import { IconTile } from '../common/IconTile';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { PasteInviteButton } from './PasteInviteButton';
import { Podium } from './Podium';
import { ReceivedInvites } from './ReceivedInvites';

const PODIUM_EXERCISE_IDS = ['jumping-jack', 'shoulder-press', 'biceps-curl'] as const;
/** The height of the winner's step and crown. */
const PODIUM_HEIGHT = 106;
const MIN_FIGURE_HEIGHT = 72;
const MAX_FIGURE_HEIGHT = 250;

const BENEFITS = [
  { textKey: 'friends', icon: PartyPopper, color: 'accent' },
  { textKey: 'challenges', icon: Trophy, color: 'warning' },
  { textKey: 'reward', icon: Gift, color: 'proAccent' },
  { textKey: 'privacy', icon: ShieldCheck, color: 'success' },
] as const;

function renderPodium({ width, height }: ArtworkSize): ReactElement {
  const figureHeight = Math.min(height - PODIUM_HEIGHT, width / 2, MAX_FIGURE_HEIGHT);
  return (
    <Podium
      entries={PODIUM_EXERCISE_IDS.map((exerciseId, index) => ({
        rank: index + 1,
        content: <ExerciseArtwork exerciseId={exerciseId} width="100%" height={figureHeight} />,
      }))}
    />
  );
}

/** The Social tab while signed out. */
export function SocialIntroduction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ArtworkScreen
      title={t('common:tabs.Social')}
      artwork={<ArtworkArea minHeight={PODIUM_HEIGHT + MIN_FIGURE_HEIGHT}>{renderPodium}</ArtworkArea>}
      actions={<Button label={t('account:signIn')} onPress={() => navigation.navigate('SignIn')} />}
      footnote={<PasteInviteButton />}
    >
      <ReceivedInvites />
      <View style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          {t('social:signedOut.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('social:signedOut.message')}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ textKey, icon, color }, index) => (
          <FadeInView key={textKey} index={index} style={styles.benefit}>
            <IconTile icon={icon} color={color} />
            <AppText weight="medium" style={styles.benefitText}>
              {t(`social:signedOut.${textKey}`)}
            </AppText>
          </FadeInView>
        ))}
      </View>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  benefits: { maxWidth: '100%', alignSelf: 'center', gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
