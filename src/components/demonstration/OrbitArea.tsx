import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PlayerStore } from './playerStore';
import { orbitViewpoint, zoomViewpoint } from './viewpoint';

/** An orbit starts with a sideways drag, which leaves vertical drags to the scroll view. */
const ORBIT_ACTIVATION_DISTANCE = 8;

export function OrbitArea({ store, children }: { store: PlayerStore; children: ReactNode }): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const orbit = Gesture.Pan()
    .withTestId('orbit')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ORBIT_ACTIVATION_DISTANCE, ORBIT_ACTIVATION_DISTANCE])
    .onChange(({ changeX, changeY }) => {
      store.setState(({ viewpoint }) => ({ viewpoint: orbitViewpoint(viewpoint, changeX, changeY) }));
    });
  const zoom = Gesture.Pinch()
    .withTestId('zoom')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      store.setState(({ viewpoint }) => ({
        viewpoint: zoomViewpoint(viewpoint, scaleChange, focalX / size.width, focalY / size.height),
      }));
    });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(orbit, zoom)}>
      <View collapsable={false} onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
