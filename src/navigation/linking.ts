import type { LinkingOptions } from '@react-navigation/native';

import { ROUTE_ENTRIES } from './routes';
import type { RootParams } from './types';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['formcue://', ...(serverUrl ? [serverUrl] : [])],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Exercises: 'exercises',
          Programs: 'programs',
          Progress: 'progress',
          Social: 'social',
        },
      },
      ...Object.fromEntries(ROUTE_ENTRIES.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
    },
  },
};
