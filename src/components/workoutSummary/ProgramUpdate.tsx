import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DifficultyNotice } from '../programs/DifficultyNotice';
import { ProgramProgress } from '../programs/ProgramProgress';

/** Shows what the session `sessionId` changed in the enrolled program. */
export function ProgramUpdate({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const current = useCurrentProgram();
  if (current?.enrollment.lastSessionId !== sessionId) return null;
  return (
    <>
      <Card>
        <AppText variant="subheading">{t(`programs:catalogue.${current.program.id}.title`)}</AppText>
        <ProgramProgress {...current} />
      </Card>
      {current.enrollment.lastAdjustment && !current.isFinished && (
        <DifficultyNotice enrollment={current.enrollment} />
      )}
    </>
  );
}
