import type { View } from 'react-native';

import type { Rectangle } from '../domain/setVideo/composition';
import type { PermissionStatus } from './permissions';

/** The temporary video directory. Only names are stored, because iOS moves the directory on an update. */
export interface VideoFiles {
  getFileUri(fileName: string): string;
  listFileNames(): string[];
  /** Ignores a missing file. */
  deleteFile(fileName: string): void;
}

/** The source is scaled to fit the output and centred on black. Sizes are in output pixels. */
export interface VideoExportRequest {
  sourceFileName: string;
  outputFileName: string;
  width: number;
  height: number;
  overlays: (Rectangle & { fileName: string; startMs: number; endMs: number })[];
}

export interface VideoExporter {
  /** Writes `view` to `fileName` as a PNG with transparency. */
  captureOverlay(view: View, fileName: string): Promise<void>;
  exportVideo(request: VideoExportRequest, onProgress: (fraction: number) => void): Promise<void>;
}

/** A muted, looping player that fits its video inside its parent. */
export interface VideoPlayerProps {
  uri: string;
  isPlaying: boolean;
  /** The player seeks whenever this is a new object. */
  seekRequest?: { timeMs: number };
  onTimeChange(timeMs: number): void;
}

export interface PhotoLibrary {
  /** Asks to add to the library, never to read it. */
  requestPermission(): Promise<PermissionStatus>;
  addVideo(uri: string): Promise<void>;
}
