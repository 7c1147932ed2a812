import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '../src/services/ServicesContext';

const Stack = createNativeStackNavigator();

/** Renders `route` above an empty Tabs route. `componentsByName` holds the screens that it can reach. */
export function renderStack(componentsByName, route, services) {
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Tabs' }, route] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries({ Tabs: EmptyScreen, ...componentsByName }).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return navigation;
}

export function EmptyScreen() {
  return <View />;
}
