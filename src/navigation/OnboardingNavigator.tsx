import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { QuizNavigator } from '../components/onboarding/QuizNavigator';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { finishOnboarding } from '../store/onboardingStore';
import type { OnboardingParams } from './params/trainingParams';

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Quiz">{() => <QuizNavigator onFinish={finishOnboarding} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
