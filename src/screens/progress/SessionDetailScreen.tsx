import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';
import { SessionActions } from '../../components/progress/history/SessionActions';
import { SessionDetail } from '../../components/progress/history/SessionDetail';
import { MissingSession } from '../../components/workoutSummary/MissingSession';
import type { Session } from '../../domain/training/session';
import { formatMediumDate } from '../../i18n/formatProgress';
import { formatSessionTitle } from '../../i18n/formatSessionTitle';
import type { RootScreenProps } from '../../navigation/types';
import { useHistoryStore } from '../../store/historyStore';

export function SessionDetailScreen({ route, navigation }: RootScreenProps<'SessionDetail'>): ReactElement {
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

  if (!session) return <MissingSession />;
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
