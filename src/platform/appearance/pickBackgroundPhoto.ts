import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The photo is shown blurred, so more pixels would only use memory. */
const MAX_EDGE_PIXELS = 1280;

/**
 * Opens the system photo picker, which needs no permission. Resolves to the temporary URI of a downscaled
 * JPEG, or to null if the user cancels.
 */
export async function pickBackgroundPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets) return null;
  const [{ uri, width, height }] = assets;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return result.uri;
}
