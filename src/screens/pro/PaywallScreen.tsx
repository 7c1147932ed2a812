import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Paywall } from '../../components/pro/Paywall';
import type { RootScreenProps } from '../../navigation/types';
import { useProStatusStore } from '../../store/entitlementStore';
import { usePaywallStore } from '../../store/paywallStore';
import { showToast } from '../../store/toastStore';

/** Closes when Pro unlocks, and then runs the action that opened it. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { isPro, entitlement } = useProStatusStore();
  // A user with invite days has Pro already, and opens the paywall to buy a plan.
  const [wasProAtMount] = useState(isPro);
  const isUnlocked = wasProAtMount ? entitlement !== null : isPro;

  const completeUnlock = useEffectEvent(() => {
    const { onUnlocked } = usePaywallStore.getState();
    navigation.goBack();
    if (onUnlocked) onUnlocked();
    else showToast({ message: t('pro:checkout.granted') });
  });

  useEffect(() => {
    if (isUnlocked && isFocused) completeUnlock();
  }, [isUnlocked, isFocused]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => usePaywallStore.setState({ onUnlocked: null })),
    [navigation],
  );

  return <Paywall />;
}
