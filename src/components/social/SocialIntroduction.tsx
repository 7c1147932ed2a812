import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';
import { IconTile } from '../common/IconTile';
import { Screen } from '../common/Screen';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { PasteInviteButton } from './PasteInviteButton';
import { Podium } from './Podium';
import { ReceivedInvites } from './ReceivedInvites';

const PODIUM_EXERCISE_IDS = ['jumping-jack', 'shoulder-press', 'biceps-curl'] as const;
const PHONE_ARTWORK_SIZE = 116;
const TABLET_ARTWORK_SIZE = 184;

const BENEFITS = [
  { textKey: 'friends', icon: PartyPopper, color: 'accent' },
  { textKey: 'challenges', icon: Trophy, color: 'warning' },
  { textKey: 'reward', icon: Gift, color: 'proAccent' },
  { textKey: 'privacy', icon: ShieldCheck, color: 'success' },
] as const;

/** The Social tab while signed out. */
export function SocialIntroduction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const artworkSize = isTablet ? TABLET_ARTWORK_SIZE : PHONE_ARTWORK_SIZE;
  const signInButton = <Button label={t('account:signIn')} onPress={() => navigation.navigate('SignIn')} />;
  return (
    <Screen title={t('common:tabs.Social')} isWide={isTablet} footer={!isTablet && signInButton}>
      <ReceivedInvites />
      <View style={styles.content}>
        <Podium
          entries={PODIUM_EXERCISE_IDS.map((exerciseId, index) => ({
            rank: index + 1,
            content: <ExerciseArtwork exerciseId={exerciseId} width={artworkSize} height={artworkSize} />,
          }))}
        />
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
        {isTablet && signInButton}
        <PasteInviteButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  heading: { gap: spacing.xs },
  benefits: { maxWidth: '100%', alignSelf: 'center', gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
