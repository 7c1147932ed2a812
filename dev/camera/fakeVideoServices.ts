import type { View } from 'react-native';

import type { Recording } from '../../src/services/camera';
import type { PermissionStatus } from '../../src/services/permissions';
import type {
  PhotoLibrary,
  VideoExporter,
  VideoExportRequest,
  VideoFiles,
} from '../../src/services/setVideo';

const PROGRESS_STEP_COUNT = 5;
const PROGRESS_STEP_MS = 200;

export class FakeVideoFiles implements VideoFiles {
  readonly urisByFileName = new Map<string, string>();

  addFile(fileName: string, uri = `file:///${fileName}`): void {
    this.urisByFileName.set(fileName, uri);
  }

  /** Returns a recording whose content is the existing video at `uri`. */
  startRecording(fileName: string, uri?: string): Recording {
    this.addFile(fileName, uri);
    let completeRecording: () => void;
    const completion = new Promise<void>((resolve) => (completeRecording = resolve));
    return { completion, stopRecording: () => completeRecording() };
  }

  getFileUri(fileName: string): string {
    return this.urisByFileName.get(fileName) ?? '';
  }

  listFileNames(): string[] {
    return [...this.urisByFileName.keys()];
  }

  deleteFile(fileName: string): void {
    this.urisByFileName.delete(fileName);
  }
}

/** Records each request. Its output is the source video, without overlays. */
export class FakeVideoExporter implements VideoExporter {
  readonly requests: VideoExportRequest[] = [];
  rejectsExports = false;

  constructor(private readonly videoFiles: FakeVideoFiles) {}

  async captureOverlay(_view: View, fileName: string): Promise<void> {
    this.videoFiles.addFile(fileName);
  }

  async exportVideo(request: VideoExportRequest, onProgress: (fraction: number) => void): Promise<void> {
    this.requests.push(request);
    this.videoFiles.addFile(request.outputFileName, this.videoFiles.getFileUri(request.sourceFileName));
    if (this.rejectsExports) throw new Error(`Storage is full, outputFileName=${request.outputFileName}`);
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_STEP_MS));
      onProgress(step / PROGRESS_STEP_COUNT);
    }
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  permissionStatus: PermissionStatus = 'granted';
  readonly videoUris: string[] = [];

  async requestPermission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async addVideo(uri: string): Promise<void> {
    this.videoUris.push(uri);
  }
}
