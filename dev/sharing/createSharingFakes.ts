import type { Sharing, SharingServices, TextFile } from '../../src/services/sharingServices';

export class FakeSharing implements Sharing {
  readonly sharedFiles: TextFile[] = [];
  rejectsSharing = false;

  async shareTextFile(file: TextFile): Promise<void> {
    if (this.rejectsSharing) throw new Error(`Sharing failed, fileName=${file.fileName}`);
    this.sharedFiles.push(file);
  }

  async shareImage(uri: string): Promise<void> {
    if (this.rejectsSharing) throw new Error(`Sharing failed, uri=${uri}`);
  }

  deleteSharedFiles(): void {
    this.sharedFiles.length = 0;
  }
}

export interface SharingFakes extends SharingServices {
  sharing: FakeSharing;
}

export function createSharingFakes(): SharingFakes {
  let captureCount = 0;
  return {
    sharing: new FakeSharing(),
    viewCapture: { captureView: async () => `file:///cache/capture-${captureCount++}.png` },
  };
}
