import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('common:actions.cancel')} variant="text" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
