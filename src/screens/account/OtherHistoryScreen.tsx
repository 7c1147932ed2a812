import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { restoreAfterSignIn } from '../../hooks/backup/restoreAfterSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { assignHistoryToAccount } from '../../store/accountStore';

/** Asks before history that was used with one account is sent to another. */
export function OtherHistoryScreen({ navigation }: RootScreenProps<'OtherHistory'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();

  function mergeHistory(): void {
    assignHistoryToAccount();
    void restoreAfterSignIn(services);
    navigation.goBack();
  }

  return (
    <Screen navigationButton="close">
      <StatusMessage
        icon={Merge}
        title={t('account:otherHistory.title')}
        message={t('account:otherHistory.message')}
      >
        <Button label={t('account:otherHistory.merge')} onPress={mergeHistory} />
        <Button
          label={t('account:otherHistory.keepSeparate')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </StatusMessage>
    </Screen>
  );
}
