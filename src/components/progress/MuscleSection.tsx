import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { MuscleMap } from './MuscleMap';

type MuscleSectionProps = ComponentProps<typeof MuscleMap>;

function hasSameExercises(previous: MuscleSectionProps, next: MuscleSectionProps): boolean {
  return (
    previous.sets.length === next.sets.length &&
    previous.sets.every(({ exerciseId }, index) => exerciseId === next.sets[index].exerciseId)
  );
}

/** Memoized, because a form passes a new `sets` array on every keystroke. */
export const MuscleSection = memo(function MuscleSection({ sets }: MuscleSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('progress:session.muscles')}>
      <Card>
        <MuscleMap sets={sets} />
      </Card>
    </Section>
  );
}, hasSameExercises);
