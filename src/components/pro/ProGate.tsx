import { useState, type ReactNode } from 'react';

import { useProStatusStore } from '../../store/entitlementStore';
import { Paywall } from './Paywall';

interface ProGateProps {
  isRequired?: boolean;
  children: ReactNode;
}

/** Shows the paywall in place of a screen until the user has Pro, however the screen was opened. */
export function ProGate({ isRequired = true, children }: ProGateProps): ReactNode {
  const isPro = useProStatusStore((status) => status.isPro);
  // A screen that is open when Pro ends stays open, so that unsaved input is not lost.
  const [isUnlocked, setIsUnlocked] = useState(isPro);
  if (isPro && !isUnlocked) setIsUnlocked(true);
  return isRequired && !isUnlocked ? <Paywall /> : children;
}
