import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsHistoryComplete } from '../../store/historyStore';
import { LoadingBlock } from '../common/LoadingBlock';
import { Screen } from '../common/Screen';
import { StatusMessage } from '../common/StatusMessage';

/** The screen for a session id that is still loading or has been deleted. */
export function MissingSession(): ReactElement {
  const { t } = useTranslation();
  const isHistoryComplete = useIsHistoryComplete();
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
