import type { ReactElement } from 'react';

import { CodeStep } from '../../components/account/CodeStep';
import { DisplayNameStep } from '../../components/account/DisplayNameStep';
import { EmailStep } from '../../components/account/EmailStep';
import { useSignIn } from '../../hooks/account/useSignIn';
import { restoreAfterSignIn } from '../../hooks/backup/restoreAfterSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';

const STEP_COMPONENTS = { email: EmailStep, code: CodeStep, displayName: DisplayNameStep };

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const flow = useSignIn(() => {
    const isHistoryOwner = selectIsHistoryOwner(useAccountStore.getState());
    if (isHistoryOwner) void restoreAfterSignIn(services);
    if (!navigation.isFocused()) return;
    if (isHistoryOwner) navigation.goBack();
    else navigation.replace('OtherHistory');
  });
  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} />;
}
