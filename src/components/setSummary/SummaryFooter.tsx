import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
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
      <WrappingRow>
        <Button
          label={t('cameraSet:summary.discard-set.action')}
          variant="secondary"
          isExpanded
          onPress={() => dispatchWorkoutAction({ type: 'discard-set' })}
        />
        <Button
          label={t('cameraSet:summary.redo-set.action')}
          isExpanded
          onPress={() => dispatchWorkoutAction({ type: 'redo-set' })}
        />
      </WrappingRow>
    );
  const continueLabel = t('common:actions.continue');
  // The countdown has no row of its own: a touch cancels it, and must not move what is under the finger.
  return (
    <WrappingRow>
      {canFinish && canContinue && <FinishButton isExpanded />}
      <Button
        label={
          remainingSeconds === null
            ? continueLabel
            : t('cameraSet:summary.autoAdvance', { value: remainingSeconds })
        }
        accessibilityLabel={continueLabel}
        disabled={!canContinue}
        isExpanded
        onPress={() => dispatchWorkoutAction({ type: 'accept-set' })}
      />
    </WrappingRow>
  );
}
