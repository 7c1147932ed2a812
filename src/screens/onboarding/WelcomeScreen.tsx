import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkScreen } from '../../components/artwork/ArtworkScreen';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FadeInView } from '../../components/common/FadeInView';
import { Logo } from '../../components/common/Logo';
import { WelcomeFigure } from '../../components/onboarding/WelcomeFigure';
import type { OnboardingParams } from '../../navigation/params/trainingParams';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function WelcomeScreen({ navigation }: NativeStackScreenProps<OnboardingParams>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ArtworkScreen
      artwork={
        <>
          {' '}
          <View style={[styles.row, styles.brand]}>
            <Logo size={32} colors={colors} />
            <AppText variant="heading" weight="bold">
              {t('common:appName')}
            </AppText>
          </View>
          <WelcomeFigure />
        </>
      }
      actions={
        <>
          <Button
            label={t('onboarding:welcome.start')}
            onPress={() => navigation.navigate('Disclaimer', { hasAccount: false })}
          />
          <Button
            label={t('onboarding:welcome.signIn')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Disclaimer', { hasAccount: true })}
          />
        </>
      }
    >
      <FadeInView style={styles.text}>
        <AppText role="heading" variant="largeTitle" isCentered>
          {t('onboarding:welcome.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('onboarding:welcome.message')}
        </AppText>
      </FadeInView>
      <FadeInView index={2} style={styles.row}>
        <ShieldCheck size={18} color={colors.success} />
        <AppText variant="label" weight="medium" style={styles.privacy}>
          {t('onboarding:welcome.privacy')}
        </AppText>
      </FadeInView>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  brand: { marginTop: spacing.lg },
  text: { gap: spacing.sm },
  privacy: { flexShrink: 1 },
});
