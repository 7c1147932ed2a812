import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useShareAction } from '../../../hooks/progress/useShareAction';
import { useWeightUnit } from '../../../hooks/progress/useWeightUnit';
import { useToday } from '../../../hooks/useToday';
import { createSetsCsv } from '../../../services/createSetsCsv';
import { useServices } from '../../../services/ServicesContext';
import { useHistoryStore, waitForFullHistory } from '../../../store/historyStore';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const unit = useWeightUnit();
  const today = useToday();
  const { isSharing, startSharing } = useShareAction(async () => {
    await waitForFullHistory();
    const text = createSetsCsv(useHistoryStore.getState().sessions, unit);
    await sharing.shareTextFile({ fileName: `formcue-sets-${today}.csv`, mimeType: 'text/csv', text });
  });
  return (
    <ListGroup>
      <ListRow
        icon={Download}
        title={t('progress:export.title')}
        subtitle={t('progress:export.subtitle')}
        trailing={isSharing ? <ActivityIndicator /> : undefined}
        onPress={startSharing}
      />
    </ListGroup>
  );
}
