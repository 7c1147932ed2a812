import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateYearlySavingPercent, PLAN_IDS, type Plan, type PlanId } from '../../domain/pro/plans';
import { spacing } from '../../theme/tokens';
import { LoadingBlock } from '../common/LoadingBlock';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

interface PlanListProps {
  /** Null while loading. */
  plans: Plan[] | null;
  selectedPlanId?: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanList({ plans, selectedPlanId, onSelect }: PlanListProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.list}>
      {plans
        ? plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              savingPercent={plan.id === 'yearly' ? calculateYearlySavingPercent(plans) : 0}
              isSelected={plan.id === selectedPlanId}
              onPress={() => onSelect(plan.id)}
            />
          ))
        : PLAN_IDS.map((planId) => <LoadingBlock key={planId} height={PLAN_CARD_HEIGHT} />)}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingVertical: spacing.xs } });
