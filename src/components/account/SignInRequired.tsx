import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StatusMessage } from '../common/StatusMessage';

/** Replaces a screen whose session ended while it was open. */
export function SignInRequired(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen navigationButton="back">
      <StatusMessage icon={UserRound} title={t('account:signIn')} message={t('account:errors.unauthorized')}>
        <Button label={t('account:signIn')} onPress={() => navigation.navigate('SignIn')} />
      </StatusMessage>
    </Screen>
  );
}
