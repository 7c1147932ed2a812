import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../domain/pro/plans';
import { useCheckout } from '../../hooks/pro/useCheckout';
import { usePlans } from '../../hooks/pro/usePlans';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallHero } from './PaywallHero';
import { PaywallTerms } from './PaywallTerms';
import { PlanList } from './PlanList';

export function Paywall(): ReactElement {
  const { t } = useTranslation();
  const { plans, reloadPlans } = usePlans();
  const { request, purchasePlan, restorePurchases } = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.at(0);
  const runningRequestType = request?.status === 'running' ? request.type : null;

  function purchaseSelectedPlan(): void {
    if (selectedPlan) purchasePlan(selectedPlan.id);
  }

  const footer = (
    <>
      {request && (
        <CheckoutNotice
          status={request.status}
          onRetry={request.type === 'purchase' ? purchaseSelectedPlan : restorePurchases}
        />
      )}
      <Button
        variant="pro"
        label={t('pro:paywall.purchase')}
        disabled={!selectedPlan || runningRequestType !== null}
        isLoading={runningRequestType === 'purchase'}
        onPress={purchaseSelectedPlan}
      />
      {selectedPlan && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`pro:plans.${selectedPlan.id}.charge`, { price: selectedPlan.formattedPrice })}
        </AppText>
      )}
    </>
  );

  return (
    <Screen title={t('pro:name')} navigationButton="close" footer={footer}>
      <FadeInView>
        <PaywallHero />
      </FadeInView>
      <FadeInView index={1}>
        <PaywallBenefits />
      </FadeInView>
      <FadeInView index={2}>
        {plans?.length === 0 ? (
          <Notice
            icon={WifiOff}
            color="warning"
            message={t('pro:paywall.plansUnavailable')}
            action={{ label: t('common:actions.retry'), onPress: reloadPlans }}
          />
        ) : (
          <PlanList plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setSelectedPlanId} />
        )}
        <Button
          variant="text"
          isCompact
          label={t('pro:paywall.restore')}
          disabled={runningRequestType !== null}
          isLoading={runningRequestType === 'restore'}
          onPress={restorePurchases}
        />
        <PaywallTerms />
      </FadeInView>
    </Screen>
  );
}
