import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
  title: string;
  message: string;
  discardLabel: string;
  onDiscard?(): void;
  /** Called once `isSaved` has released the guard, so it can leave the screen. */
  onSaved(): void;
}

/** Asks before any navigation removes a screen with unsaved changes, including gestures and Android back. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
  title,
  message,
  discardLabel,
  onDiscard,
  onSaved,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  function discardChanges(): void {
    if (!blockedAction) return;
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={title}
      message={message}
      confirmLabel={discardLabel}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
