/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate each screen at launch. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsTablet } from '../hooks/useIsTablet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Exercises"
        getComponent={() => require('../screens/exercises/ExercisesScreen').ExercisesScreen}
      />
      <Tab.Screen
        name="Programs"
        getComponent={() => require('../screens/programs/ProgramsScreen').ProgramsScreen}
      />
      <Tab.Screen
        name="Progress"
        getComponent={() => require('../screens/progress/ProgressScreen').ProgressScreen}
      />
      <Tab.Screen name="Social" getComponent={() => require('../screens/social/SocialScreen').SocialScreen} />
    </Tab.Navigator>
  );
}
