import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Program } from '../../domain/training/programs/catalogue';
import { formatProgramEquipment } from '../../i18n/formatPlan';
import { AppText } from '../common/AppText';
import { getProgramColorName } from './goalAppearance';
import { HeroCard } from './HeroCard';
import { LevelIndicator } from './LevelIndicator';

export function ProgramHero({ program, children }: { program: Program; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard
      overline={t(`programs:goals.${program.goals[0]}`)}
      title={t(`programs:catalogue.${program.id}.title`)}
      exerciseId={program.coverExerciseId}
      color={getProgramColorName(program)}
      details={
        <>
          <AppText variant="label" color="textSecondary">
            {formatProgramEquipment(program)}
          </AppText>
          <LevelIndicator program={program} />
        </>
      }
    >
      <AppText color="textSecondary">{t(`programs:catalogue.${program.id}.description`)}</AppText>
      {children}
    </HeroCard>
  );
}
