/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { QuizNavigator } from '../components/onboarding/QuizNavigator';
import { finishOnboarding } from '../store/onboardingStore';
import type { OnboardingParams } from './params/trainingParams';

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Welcome"
        getComponent={() => require('../screens/onboarding/WelcomeScreen').WelcomeScreen}
      />
      <Stack.Screen
        name="Disclaimer"
        getComponent={() => require('../screens/onboarding/DisclaimerScreen').DisclaimerScreen}
      />
      <Stack.Screen name="Quiz">{() => <QuizNavigator onFinish={finishOnboarding} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
