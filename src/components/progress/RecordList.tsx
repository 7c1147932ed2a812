import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress } from '../../hooks/progress/useProgress';
import { Card } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { ExerciseHeading } from './ExerciseHeading';
import { RecordTiles } from './RecordTiles';
import { TabletColumns } from './TabletColumns';

export function RecordList(): ReactElement {
  const { t } = useTranslation();
  const { exercises } = useProgress();
  return (
    <TabletColumns>
      {exercises.map(({ exerciseId, entries, currentRecords }, index) => (
        <FadeInView key={exerciseId} index={index}>
          <Card>
            <ExerciseHeading
              exerciseId={exerciseId}
              subtitle={t('progress:workoutCount', { count: entries.length })}
            />
            <RecordTiles records={currentRecords} />
          </Card>
        </FadeInView>
      ))}
    </TabletColumns>
  );
}
