import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Hand from 'lucide-react-native/icons/hand';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sofa from 'lucide-react-native/icons/sofa';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { FadeInView } from '../../components/common/FadeInView';
import { InfoCard } from '../../components/common/InfoCard';
import { StepScreen } from '../../components/onboarding/StepScreen';
import type { OnboardingParams } from '../../navigation/params/trainingParams';
import { applyRegionalUnit, finishOnboardingWithSignIn } from '../../store/onboardingStore';

const TOPICS = [
  { id: 'doctor', icon: Stethoscope },
  { id: 'pain', icon: Hand },
  { id: 'space', icon: Sofa },
  { id: 'estimates', icon: ScanEye },
] as const;

export function DisclaimerScreen({
  navigation,
  route,
}: NativeStackScreenProps<OnboardingParams, 'Disclaimer'>): ReactElement {
  const { t } = useTranslation();

  function acceptDisclaimer(): void {
    void applyRegionalUnit();
    if (route.params.hasAccount) void finishOnboardingWithSignIn();
    else navigation.navigate('Quiz');
  }

  return (
    <StepScreen
      title={t('onboarding:disclaimer.title')}
      message={t('onboarding:disclaimer.message')}
      action={<Button label={t('onboarding:disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      {TOPICS.map(({ id, icon }, index) => (
        <FadeInView key={id} index={index}>
          <InfoCard
            icon={icon}
            title={t(`onboarding:disclaimer.${id}.title`)}
            message={t(`onboarding:disclaimer.${id}.message`)}
          />
        </FadeInView>
      ))}
    </StepScreen>
  );
}
