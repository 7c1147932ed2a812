import { Canvas } from '@react-three/fiber/native';
import { useEffect, useState, type ReactElement } from 'react';

import { AnimatedFigure, type AnimatedFigureProps } from './AnimatedFigure';
import { loadBodyGeometry } from './loadBodyGeometry';
import { CAMERA_OPTIONS } from './scene/framing';
import type { BufferGeometry } from './scene/threeModule';

type DemonstrationCanvasProps = Omit<AnimatedFigureProps, 'bodyGeometry'> & {
  /** Shown until the model has loaded. */
  placeholder: ReactElement;
  onError(): void;
};

export default function DemonstrationCanvas({
  placeholder,
  onError,
  ...figureProps
}: DemonstrationCanvasProps): ReactElement {
  const [bodyGeometry, setBodyGeometry] = useState<BufferGeometry>();
  useEffect(() => {
    // A geometry keeps a reference to each renderer that draws it, so the cached one is never drawn.
    loadBodyGeometry().then((geometry) => setBodyGeometry(geometry.clone()), onError);
  }, [onError]);

  if (!bodyGeometry) return placeholder;
  return (
    <Canvas
      frameloop="demand"
      camera={CAMERA_OPTIONS}
      pointerEvents="none"
      onCreated={({ gl }) => {
        gl.debug.onShaderError = onError;
      }}
    >
      <AnimatedFigure bodyGeometry={bodyGeometry} {...figureProps} />
    </Canvas>
  );
}
