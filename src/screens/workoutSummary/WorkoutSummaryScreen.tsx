import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { formatSessionTitle } from '../../i18n/formatSessionTitle';
import type { RootScreenProps } from '../../navigation/types';
import { useHistoryStore } from '../../store/historyStore';

export function WorkoutSummaryScreen({ route, navigation }: RootScreenProps<'WorkoutSummary'>): ReactElement {
  const { t } = useTranslation();
  const session = useHistoryStore(({ sessions }) => sessions.find(({ id }) => id === route.params.sessionId));
  return (
    <Screen
      title={session && formatSessionTitle(session)}
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.popToTop()} />}
    >
      {null}
    </Screen>
  );
}
