import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Program } from '../../domain/training/programs/catalogue';
import { useProGate } from '../../hooks/pro/useProGate';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { enrollInProgram } from '../../store/enrollmentStore';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface EnrollButtonProps {
  program: Program;
  variant?: 'primary' | 'secondary';
  onEnrolled?(): void;
}

/** Starts or restarts `program`. It requires Pro for a Pro program, and asks before replacing progress. */
export function EnrollButton({ program, variant = 'primary', onEnrolled }: EnrollButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPro, requirePro } = useProGate();
  const current = useCurrentProgram();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocked = program.proOnly && !isPro;
  const action = current?.program === program ? 'restart' : 'start';

  function startProgram(): void {
    setIsConfirming(false);
    void enrollInProgram(program.id);
    onEnrolled?.();
  }

  function requestStart(): void {
    const hasProgress = current !== null && current.enrollment.currentDay > 0 && !current.isFinished;
    if (hasProgress) setIsConfirming(true);
    else startProgram();
  }

  return (
    <>
      {isLocked ? (
        <Button
          label={t(`programs:${action}.lockedLabel`)}
          icon={Lock}
          variant="pro"
          onPress={() => requirePro(requestStart)}
        />
      ) : (
        <Button label={t(`programs:${action}.label`)} variant={variant} onPress={requestStart} />
      )}
      {current && (
        <ConfirmSheet
          isOpen={isConfirming}
          title={t(`programs:${action}.title`, { program: t(`programs:catalogue.${program.id}.title`) })}
          message={t(`programs:${action}.message`, {
            current: t(`programs:catalogue.${current.program.id}.title`),
          })}
          confirmLabel={t(`programs:${action}.confirm`)}
          onConfirm={startProgram}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
