import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { pressLabel } from '../../../test/userActions';
import { useEntitlementRefresh } from '../../hooks/pro/useEntitlementRefresh';
import { getIsPro, useProStatusStore } from '../../store/entitlementStore';
import { eraseStores } from '../../store/persistence/hydration';
import { ProGate } from './ProGate';

function GatedScreen() {
  useEntitlementRefresh();
  return (
    <ProGate>
      <Text>Pro content</Text>
    </ProGate>
  );
}

async function renderGate(outcome = 'granted') {
  const services = await setUpServices();
  services.billing.setOutcome(outcome);
  renderWithServices(<GatedScreen />, services);
  await act(async () => {});
  return services.billing;
}

test('shows the paywall in place of the content for a free user', async () => {
  await renderGate();

  expect(screen.getByText('$39.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  expect(screen.queryByText('Pro content')).toBeNull();
});

test.each(['monthly', 'yearly', 'lifetime'])('buying the %s plan shows the content', async (planId) => {
  await renderGate();

  fireEvent.press(screen.getByTestId(`plan-${planId}`));
  await pressLabel('Unlock Pro');

  expect(screen.getByText('Pro content')).toBeOnTheScreen();
  expect(useProStatusStore.getState().entitlement.planId).toBe(planId);
});

test('a double tap starts one purchase', async () => {
  const billing = await renderGate();
  const button = screen.getByLabelText('Unlock Pro');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(billing.purchaseCallCount).toBe(1);
});

test.each([
  ['denied', /declined this purchase/],
  ['pending', /waiting for approval/],
  ['unreachable', /couldn't reach the store/],
])('outcome %s is explained and unlocks nothing', async (outcome, expectedMessage) => {
  const billing = await renderGate();
  billing.setOutcome(outcome);

  await pressLabel('Unlock Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getIsPro()).toBe(false);
});

test('a cancelled purchase shows no message and unlocks nothing', async () => {
  await renderGate('cancelled');

  await pressLabel('Unlock Pro');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getIsPro()).toBe(false);
});

test('a pending purchase unlocks when it completes outside the app', async () => {
  const billing = await renderGate('pending');
  await pressLabel('Unlock Pro');

  await act(async () => billing.grantPlan('yearly'));

  expect(screen.getByText('Pro content')).toBeOnTheScreen();
});

test('Retry repeats a purchase that could not reach the store', async () => {
  const billing = await renderGate();
  billing.setOutcome('unreachable');
  await pressLabel('Unlock Pro');
  billing.setOutcome('granted');

  await pressLabel('Retry');

  expect(screen.getByText('Pro content')).toBeOnTheScreen();
});

test('Retry reloads plans that could not be loaded', async () => {
  const billing = await renderGate('unreachable');
  billing.setOutcome('granted');

  await pressLabel('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('Restore says so when the store account has no plan', async () => {
  await renderGate();

  await pressLabel('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/no active Formcue Pro plan/);
});

test('a refund ends Pro but leaves the open screen in place', async () => {
  const billing = await renderGate();
  await pressLabel('Unlock Pro');

  await act(async () => billing.revokePlan());

  expect(getIsPro()).toBe(false);
  expect(screen.getByText('Pro content')).toBeOnTheScreen();
});

test('a paid plan is reloaded from the store after local data is erased', async () => {
  await renderGate();
  await pressLabel('Unlock Pro');

  await act(eraseStores);

  expect(getIsPro()).toBe(true);
});
