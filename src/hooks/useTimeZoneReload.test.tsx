import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { leaveAndReturn } from '../../test/emitAppState';
import { EmptyScreen } from '../../test/renderStack';
import { setUpServices } from '../../test/renderWithServices';
import { navigationRef } from '../navigation/navigationRef';
import { ServicesContext } from '../services/ServicesContext';
import { useTimeZoneReload } from './useTimeZoneReload';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

const Stack = createNativeStackNavigator();
let services;

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      {children}
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="Workout" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>
  );
}

function setTimeZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  services = await setUpServices();
  renderHook(useTimeZoneReload, { wrapper: Providers });
});

test('does not reload in the time zone of the launch', async () => {
  await leaveAndReturn();

  expect(services.layoutDirection.reloadCount).toBe(0);
});

test('reloads on returning in another time zone', async () => {
  setTimeZone('Asia/Tokyo');

  await leaveAndReturn();

  expect(services.layoutDirection.reloadCount).toBe(1);
});

describe('returning to a workout in another time zone', () => {
  beforeEach(async () => {
    await act(async () => navigationRef.navigate('Workout'));
    setTimeZone('Asia/Tokyo');
    await leaveAndReturn();
  });

  test('does not reload', () => {
    expect(services.layoutDirection.reloadCount).toBe(0);
  });

  test('reloads when the workout closes', async () => {
    await act(async () => navigationRef.goBack());

    expect(services.layoutDirection.reloadCount).toBe(1);
  });
});
