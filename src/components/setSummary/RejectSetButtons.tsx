import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dispatchWorkoutAction } from '../../store/workoutStore';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { WrappingRow } from '../common/WrappingRow';

/** Redo and Discard, each with a confirmation. */
export function RejectSetButtons(): ReactElement {
  const { t } = useTranslation();
  const [actionType, setActionType] = useState<'redo-set' | 'discard-set' | null>(null);
  return (
    <>
      <WrappingRow>
        <Button
          label={t('cameraSet:summary.redo-set.action')}
          icon={RotateCcw}
          variant="secondary"
          isCompact
          isExpanded
          onPress={() => setActionType('redo-set')}
        />
        <Button
          label={t('cameraSet:summary.discard-set.action')}
          icon={Trash}
          variant="destructive"
          isCompact
          isExpanded
          onPress={() => setActionType('discard-set')}
        />
      </WrappingRow>
      {actionType && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t(`cameraSet:summary.${actionType}.title`)}
          message={t(`cameraSet:summary.${actionType}.message`)}
          confirmLabel={t(`cameraSet:summary.${actionType}.action`)}
          onConfirm={() => dispatchWorkoutAction({ type: actionType })}
          onClose={() => setActionType(null)}
        />
      )}
    </>
  );
}
