import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseId } from '../../../domain/exercises/catalogue';
import {
  CHART_RANGES,
  filterEntriesByRange,
  selectDefaultRange,
  type ChartRange,
} from '../../../domain/progress/series';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../common/Card';
import { Columns } from '../../common/Columns';
import { Section } from '../../common/Section';
import { SegmentedControl } from '../../common/SegmentedControl';
import { EmptyProgress } from '../EmptyProgress';
import { FreezeNotice } from '../FreezeNotice';
import { YearReviewBanner } from '../yearReview/YearReviewBanner';
import { ExportRow } from './ExportRow';
import { FormCard } from './FormCard';
import { StrengthChart } from './StrengthChart';
import { TrainedExercisePicker } from './TrainedExercisePicker';
import { WeekCard } from './WeekCard';

export function Overview(): ReactElement {
  const { t } = useTranslation();
  const { exercises } = useProgress();
  const today = useToday();
  const [selectedId, setSelectedId] = useState<ExerciseId>();
  const [selectedRange, setSelectedRange] = useState<ChartRange>();
  const exercise = exercises.find(({ exerciseId }) => exerciseId === selectedId) ?? exercises.at(0);
  const range = selectedRange ?? selectDefaultRange(exercise?.entries ?? [], today);
  const entries = useMemo(
    () => filterEntriesByRange(exercise?.entries ?? [], range, today),
    [exercise, range, today],
  );
  if (!exercise) return <EmptyProgress segment="overview" />;
  const rangeOptions = CHART_RANGES.map((value) => ({ value, label: t(`progress:ranges.${value}`) }));
  return (
    <>
      <FreezeNotice />
      <Columns
        start={
          <>
            <Card>
              <TrainedExercisePicker exercise={exercise} onSelect={setSelectedId} />
              <StrengthChart entries={entries} />
              <SegmentedControl<ChartRange>
                options={rangeOptions}
                selectedValue={range}
                onSelect={setSelectedRange}
              />
            </Card>
            <Section title={t('progress:overview.form')}>
              <FormCard exercise={exercise} entries={entries} />
            </Section>
          </>
        }
        end={
          <>
            <WeekCard />
            <YearReviewBanner />
            <ExportRow />
          </>
        }
      />
    </>
  );
}
