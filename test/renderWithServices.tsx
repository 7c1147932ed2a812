import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { initializeI18n } from '../src/i18n';
import { ServicesContext } from '../src/services/ServicesContext';
import { hydrateStores } from '../src/store/persistence/hydration';

/** Returns fake services, with every store loaded from their storage. */
export async function setUpServices(overrides = {}) {
  const services = { ...createFakeServices(), ...overrides };
  await hydrateStores(services.storage);
  await initializeI18n();
  return services;
}

export function renderWithServices(element, services) {
  return render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <NavigationContainer>{element}</NavigationContainer>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
}
