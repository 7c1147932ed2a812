import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { SOCIAL_ROUTES } from '../../src/navigation/routes/socialRoutes';
import { advanceTime, launchApp } from './accountApp';

const Stack = createNativeStackNavigator();

/** Launches the app with `FirstScreen` under the account and social routes. */
export function launchScreen(services, FirstScreen) {
  return launchApp(
    services,
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={FirstScreen} />
      {Object.entries(SOCIAL_ROUTES).map(([name, { getComponent }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>,
  );
}

/** Presses the last match, which is the one in an open sheet. */
export function pressButton(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  return advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return advanceTime();
}
