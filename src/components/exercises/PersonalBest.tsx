import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { useExerciseRecords } from '../../hooks/progress/useExerciseRecords';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RecordTiles } from '../progress/RecordTiles';

export function PersonalBest({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { t } = useTranslation();
  const records = useExerciseRecords(exerciseId);
  if (records.length > 0) return <RecordTiles records={records} />;
  return (
    <ListGroup>
      <ListRow icon={Trophy} title={t('library:best.emptyTitle')} subtitle={t('library:best.emptyMessage')} />
    </ListGroup>
  );
}
