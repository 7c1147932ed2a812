import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getIsPro, useProStatusStore } from '../../store/entitlementStore';
import { usePaywallStore } from '../../store/paywallStore';

interface ProGateControls {
  isPro: boolean;
  /** Calls `onUnlocked` now if the user has Pro. Otherwise opens the paywall and calls it after a purchase. */
  requirePro(onUnlocked: () => void): void;
}

export function useProGate(): ProGateControls {
  const navigation = useNavigation();
  const isPro = useProStatusStore((status) => status.isPro);
  const requirePro = useCallback(
    (onUnlocked: () => void) => {
      if (getIsPro()) return onUnlocked();
      usePaywallStore.setState({ onUnlocked });
      navigation.navigate('Paywall');
    },
    [navigation],
  );
  return { isPro, requirePro };
}
