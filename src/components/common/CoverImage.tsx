import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';

/** A decorative image that fills its parent. */
export function CoverImage(imageProps: Pick<ImageProps, 'source' | 'resizeMethod' | 'testID'>): ReactElement {
  return <Image resizeMode="cover" fadeDuration={0} style={styles.image} {...imageProps} />;
}

// A bundled image has its own width and height, which insets alone do not override.
const styles = StyleSheet.create({ image: { position: 'absolute', width: '100%', height: '100%' } });
