import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { DevPanel } from './panel/DevPanel';

export function DevApp({ services }: { services: Services }): ReactElement {
  // react-native-web resolves `start` and `end` from this prop, which a phone ignores.
  const directionProps = { dir: services.layoutDirection.currentDirection };
  return (
    <View style={StyleSheet.absoluteFill} {...directionProps}>
      <App services={services}>
        <DevPanel />
      </App>
    </View>
  );
}
