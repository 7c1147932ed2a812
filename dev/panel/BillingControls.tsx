import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Section } from '../../src/components/common/Section';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useServices } from '../../src/services/ServicesContext';
import { FAKE_OUTCOMES, FakeBilling } from '../pro/FakeBilling';
import { ModeChips } from './ModeChips';

function FakeBillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const { outcome, entitlement, pendingPlanId } = useStore(billing.accountStore);
  return (
    <Section title="Billing">
      <ModeChips
        modes={FAKE_OUTCOMES}
        selectedMode={outcome}
        onSelect={(value) => billing.setOutcome(value)}
      />
      <ListGroup>
        <SwitchRow
          title="Store account has a plan"
          isOn={entitlement !== null}
          onChange={(isOn) => (isOn ? billing.grantPlan('yearly') : billing.revokePlan())}
        />
        {pendingPlanId && (
          <ListRow title="Approve pending purchase" onPress={() => billing.grantPlan(pendingPlanId)} />
        )}
        {entitlement?.willRenew && <ListRow title="Cancel renewal" onPress={() => billing.cancelRenewal()} />}
      </ListGroup>
    </Section>
  );
}

export function BillingControls(): ReactElement | null {
  const { billing } = useServices();
  return billing instanceof FakeBilling ? <FakeBillingControls billing={billing} /> : null;
}
