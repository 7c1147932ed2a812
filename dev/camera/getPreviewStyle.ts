import type { CSSProperties } from 'react';

import type { PoseCameraProps } from '../../src/services/camera';

/** Crops and mirrors an element as a phone does its camera preview. */
export function getPreviewStyle(position: PoseCameraProps['position']): CSSProperties {
  const transform = position === 'front' ? 'scaleX(-1)' : undefined;
  return { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform };
}
