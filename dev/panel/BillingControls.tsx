import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/common/Chip';
import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Section } from '../../src/components/common/Section';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useServices } from '../../src/services/ServicesContext';
import { FAKE_OUTCOMES, FakeBilling } from '../pro/FakeBilling';

function FakeBillingControls({ billing }: { billing: FakeBilling }): ReactElement {
  const { outcome, entitlement, pendingPlanId } = useStore(billing.accountStore);
  return (
    <Section title="Billing">
      <View style={styles.outcomes}>
        {FAKE_OUTCOMES.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === outcome}
            onPress={() => billing.setOutcome(value)}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({ outcomes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
