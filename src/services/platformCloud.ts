export type CloudProblem = 'signedOut' | 'full' | 'unreachable';

export class CloudError extends Error {
  constructor(
    readonly problem: CloudProblem,
    cause?: unknown,
  ) {
    super(`Platform cloud request failed, problem=${problem}`, { cause });
  }
}

export interface CloudFile {
  name: string;
  /** Null for an iCloud file whose latest version is not on this device yet. */
  modifiedAtMs: number | null;
  /** iCloud uploads after `writeFile` has resolved, so it reports a full account here. */
  isOverQuota?: boolean;
}

/** The app's private directory in the user's cloud account. Failures reject with `CloudError`. */
export interface PlatformCloud {
  provider: 'iCloud' | 'googleDrive';
  isAvailable(): Promise<boolean>;
  /** Can show an account chooser, so call it only at the user's request. */
  signIn(): Promise<void>;
  /** Also starts the download of each file's latest version. */
  listFiles(): Promise<CloudFile[]>;
  readFile(name: string): Promise<string>;
  writeFile(name: string, text: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}
