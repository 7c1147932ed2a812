import { renderWithServices, setUpServices } from '../../../test/renderWithServices';
import { ErrorBoundary } from './ErrorBoundary';

function FailingComponent() {
  throw new TypeError('Invalid routineName=Leg day');
}

test('reports a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await setUpServices();

  renderWithServices(
    <ErrorBoundary renderFallback={() => null}>
      <FailingComponent />
    </ErrorBoundary>,
    services,
  );

  expect(services.crashReporter.stateStore.getState().reports).toEqual([
    { source: 'render', message: 'TypeError' },
  ]);
});
