import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanId } from '../../domain/pro/plans';
import { useCheckout } from '../../hooks/pro/useCheckout';
import { usePlans } from '../../hooks/pro/usePlans';
import { ArtworkScreen } from '../artwork/ArtworkScreen';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FadeInView } from '../common/FadeInView';
import { Notice } from '../common/Notice';
import { LegalTerms } from '../settings/LegalTerms';
import { CheckoutNotice } from './CheckoutNotice';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallHero } from './PaywallHero';
import { PlanList } from './PlanList';

export function Paywall(): ReactElement {
  const { t } = useTranslation();
  const { plans, reloadPlans } = usePlans();
  const { request, purchasePlan, restorePurchases } = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans?.find((plan) => plan.id === selectedPlanId) ?? plans?.at(0);
  const runningRequestType = request?.status === 'running' ? request.type : null;
  const arePlansUnavailable = plans?.length === 0;
  const isPurchaseRetry = request?.type === 'purchase' && request.status === 'unreachable';

  function purchaseSelectedPlan(): void {
    if (selectedPlan) purchasePlan(selectedPlan.id);
  }

  const actions = (
    <>
      {request && <CheckoutNotice status={request.status} />}
      {arePlansUnavailable ? (
        <Button variant="pro" label={t('common:actions.retry')} onPress={reloadPlans} />
      ) : (
        <Button
          variant="pro"
          label={t(isPurchaseRetry ? 'common:actions.retry' : 'pro:paywall.purchase')}
          disabled={!selectedPlan || runningRequestType !== null}
          isLoading={runningRequestType === 'purchase'}
          onPress={purchaseSelectedPlan}
        />
      )}
      {selectedPlan && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`pro:plans.${selectedPlan.id}.charge`, { price: selectedPlan.formattedPrice })}
        </AppText>
      )}
    </>
  );

  const footnote = (
    <View>
      <Button
        variant="text"
        isCompact
        label={t('pro:paywall.restore')}
        disabled={runningRequestType !== null}
        isLoading={runningRequestType === 'restore'}
        onPress={restorePurchases}
      />
      <LegalTerms message={t('pro:paywall.renewalTerms')} />
    </View>
  );

  return (
    <ArtworkScreen
      title={t('pro:name')}
      navigationButton="close"
      artwork={<PaywallHero />}
      actions={actions}
      footnote={footnote}
    >
      <FadeInView>
        <PaywallBenefits />
      </FadeInView>
      <FadeInView index={1}>
        {arePlansUnavailable ? (
          <Notice icon={WifiOff} color="warning" isAnnounced message={t('pro:paywall.plansUnavailable')} />
        ) : (
          <PlanList plans={plans} selectedPlanId={selectedPlan?.id} onSelect={setSelectedPlanId} />
        )}
      </FadeInView>
    </ArtworkScreen>
  );
}
