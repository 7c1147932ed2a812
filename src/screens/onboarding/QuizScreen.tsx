import type { ReactElement } from 'react';

import { QuizNavigator } from '../../components/onboarding/QuizNavigator';
import type { RootScreenProps } from '../../navigation/types';

/** The quiz when it is opened after onboarding. */
export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>): ReactElement {
  return <QuizNavigator onFinish={() => navigation.popTo('Tabs')} />;
}
