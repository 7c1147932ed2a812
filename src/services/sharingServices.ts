import type { View } from 'react-native';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Opens the system share sheet. Each call resolves when the sheet closes, also after a cancellation. */
export interface Sharing {
  shareTextFile(file: TextFile): Promise<void>;
  /** `uri` is a PNG from `ViewCapture`. */
  shareImage(uri: string): Promise<void>;
  /** Deletes the app's own copies of the files that `shareTextFile` shared. */
  deleteSharedFiles(): void;
}

interface ViewCapture {
  /** Returns the URI of a temporary PNG of `view`, which needs `collapsable={false}`. */
  captureView(view: View, pixelSize: { width: number; height: number }): Promise<string>;
}

export interface SharingServices {
  sharing: Sharing;
  viewCapture: ViewCapture;
}
