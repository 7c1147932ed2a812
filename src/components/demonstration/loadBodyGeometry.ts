import { Asset } from 'expo-asset';
import { fetch } from 'expo/fetch';

import figureAsset from '../../../assets/figure/figure.glb';
import { parseBodyGeometry } from './scene/parseBodyGeometry';
import type { BufferGeometry } from './scene/threeModule';

let cachedGeometry: BufferGeometry | undefined;

/** A failure is not cached, so the next canvas tries again. */
export async function loadBodyGeometry(): Promise<BufferGeometry> {
  if (cachedGeometry) return cachedGeometry;
  const { localUri } = await Asset.fromModule(figureAsset).downloadAsync();
  if (!localUri) throw new Error('figure.glb has no localUri after downloadAsync');
  const response = await fetch(localUri);
  cachedGeometry = parseBodyGeometry(await response.arrayBuffer());
  return cachedGeometry;
}
