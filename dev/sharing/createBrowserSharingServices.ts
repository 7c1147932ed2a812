import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { captureRef } from 'react-native-view-shot';

import type { TextFile } from '../../src/services/sharingServices';
import { FakeSharing, type SharingFakes } from './createSharingFakes';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Downloads what a phone would pass to its share sheet. */
class DownloadSharing extends FakeSharing {
  override async shareTextFile(file: TextFile): Promise<void> {
    await super.shareTextFile(file);
    downloadFile(URL.createObjectURL(new Blob([file.text], { type: file.mimeType })), file.fileName);
  }

  override async shareImage(uri: string): Promise<void> {
    await super.shareImage(uri);
    downloadFile(uri, 'formcue.png');
  }
}

export function createBrowserSharingServices(): SharingFakes {
  // Lottie's browser player fetches its WebAssembly from a CDN by default.
  setWasmUrl('/dotlottie-player.wasm');
  return {
    sharing: new DownloadSharing(),
    viewCapture: { captureView: (view, pixelSize) => captureRef(view, { ...pixelSize, result: 'data-uri' }) },
  };
}
