import { useEffect, useState } from 'react';

import type { Plan } from '../../domain/pro/plans';
import { useServices } from '../../services/ServicesContext';

interface PlansQuery {
  /** Null while loading. Empty if the store is unreachable or offers no plan. */
  plans: Plan[] | null;
  reloadPlans(): void;
}

export function usePlans(): PlansQuery {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);

  useEffect(() => {
    if (plans === null) billing.getPlans().then(setPlans, () => setPlans([]));
  }, [billing, plans]);

  return { plans, reloadPlans: () => setPlans(null) };
}
