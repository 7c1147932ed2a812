import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';
import { ButtonRow } from '../workout/ButtonRow';
import { FinishButton } from '../workout/FinishButton';

interface SummaryFooterProps {
  hasCount: boolean;
  canContinue: boolean;
  canFinish: boolean;
  /** Until the summary moves on by itself. Null when it will not. */
  remainingSeconds: number | null;
}

export function SummaryFooter(props: SummaryFooterProps): ReactElement {
  const { hasCount, canContinue, canFinish, remainingSeconds } = props;
  const { t } = useTranslation();
  if (!hasCount)
    return (
      <ButtonRow>
        <Button
          label={t('cameraSet:summary.discard-set.action')}
          variant="secondary"
          onPress={() => dispatchWorkoutAction({ type: 'discard-set' })}
        />
        <Button
          label={t('cameraSet:summary.redo-set.action')}
          onPress={() => dispatchWorkoutAction({ type: 'redo-set' })}
        />
      </ButtonRow>
    );
  const continueLabel = t('common:actions.continue');
  // The countdown has no row of its own: a touch cancels it, and must not move what is under the finger.
  return (
    <ButtonRow>
      {canFinish && canContinue && <FinishButton />}
      <Button
        label={
          remainingSeconds === null
            ? continueLabel
            : t('cameraSet:summary.autoAdvance', { value: remainingSeconds })
        }
        accessibilityLabel={continueLabel}
        disabled={!canContinue}
        onPress={() => dispatchWorkoutAction({ type: 'accept-set' })}
      />
    </ButtonRow>
  );
}
