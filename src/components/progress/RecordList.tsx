import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseProgress } from '../../domain/progress/progress';
import { useProgress } from '../../hooks/progress/useProgress';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { ExerciseHeading } from './ExerciseHeading';
import { RecordTiles } from './RecordTiles';

function RecordCard({ exercise }: { exercise: ExerciseProgress }): ReactElement {
  const { t } = useTranslation();
  const tiles = <RecordTiles records={exercise.currentRecords} />;
  const hasOneRecord = exercise.currentRecords.length === 1;
  return (
    <Card>
      <ExerciseHeading
        exerciseId={exercise.exerciseId}
        subtitle={t('progress:workoutCount', { count: exercise.entries.length })}
        trailing={hasOneRecord && tiles}
      />
      {!hasOneRecord && tiles}
    </Card>
  );
}

export function RecordList(): ReactElement {
  const cards = useProgress().exercises.map((exercise) => (
    <RecordCard key={exercise.exerciseId} exercise={exercise} />
  ));
  const middleIndex = Math.ceil(cards.length / 2);
  return <Columns start={cards.slice(0, middleIndex)} end={cards.slice(middleIndex)} />;
}
