import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';

/** A free workout has no last set, so its steps offer this beside their main action. */
export function FinishButton({ isExpanded }: { isExpanded?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('workout:finishShort')}
      accessibilityLabel={t('workout:finish')}
      variant="secondary"
      isExpanded={isExpanded}
      onPress={() => dispatchWorkoutAction({ type: 'finish' })}
    />
  );
}
