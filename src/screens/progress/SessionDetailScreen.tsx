import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingBlock } from '../../components/common/LoadingBlock';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SessionActions } from '../../components/progress/history/SessionActions';
import { SessionDetail } from '../../components/progress/history/SessionDetail';
import type { Session } from '../../domain/training/session';
import { formatMediumDate } from '../../i18n/formatProgress';
import { formatSessionTitle } from '../../i18n/formatSessionTitle';
import type { RootScreenProps } from '../../navigation/types';
import { useHistoryStore, useIsHistoryComplete } from '../../store/historyStore';

export function SessionDetailScreen({ route, navigation }: RootScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const isHistoryComplete = useIsHistoryComplete();
  const storedSession = useHistoryStore(({ sessions }) =>
    sessions.find(({ id }) => id === route.params.sessionId),
  );
  // A deleted session stays visible during the closing transition.
  const [deletedSession, setDeletedSession] = useState<Session>();
  const session = storedSession ?? deletedSession;

  function closeDeletedSession(): void {
    setDeletedSession(session);
    navigation.goBack();
  }

  if (!session) {
    return (
      <Screen navigationButton="back">
        {isHistoryComplete ? (
          <StatusMessage
            icon={SearchX}
            title={t('progress:session.missingTitle')}
            message={t('progress:session.missingMessage')}
          />
        ) : (
          <LoadingBlock height={240} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      navigationButton="back"
      title={formatSessionTitle(session)}
      subtitle={formatMediumDate(session.localDate)}
      headerActions={
        storedSession && <SessionActions session={storedSession} onDelete={closeDeletedSession} />
      }
    >
      <SessionDetail session={session} />
    </Screen>
  );
}
