import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

/** Artwork is not recognizable below this height, to which an open keyboard can reduce the area. */
const MIN_VISIBLE_HEIGHT = 56;
/** The figure images look blurred above this size. */
const MAX_SIZE = 500;

export interface ArtworkSize {
  width: number;
  height: number;
}

interface ArtworkAreaProps {
  minHeight?: number;
  children(size: ArtworkSize): ReactNode;
}

/** Takes the height that its siblings leave, and centres decorative artwork in it. */
export function ArtworkArea({ minHeight, children }: ArtworkAreaProps): ReactElement {
  const [size, setSize] = useState<ArtworkSize>({ width: 0, height: 0 });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: Math.min(layout.width, MAX_SIZE), height: Math.min(layout.height, MAX_SIZE) });
  }

  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight }} onLayout={updateSize}>
      {size.height >= MIN_VISIBLE_HEIGHT && <View style={styles.artwork}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
