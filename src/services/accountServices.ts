export interface TransferProgress {
  direction: 'upload' | 'download';
  transferredBytes: number;
  totalBytes: number;
}

export interface RequestOptions {
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Carries requests and live events between the app and its server. */
export interface ApiTransport {
  /** The server's origin, without a trailing slash. */
  readonly baseUrl: string;
  /** Resolves once the whole response has arrived. Rejects on a network error or an abort. */
  sendRequest(request: Request, options: RequestOptions): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface MessageSharing {
  /** Opens the system share sheet with `message`. */
  shareMessage(message: string): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface AccountServices {
  apiTransport: ApiTransport;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  clipboard: Clipboard;
  messageSharing: MessageSharing;
  filePicker: FilePicker;
  /** Returns the digest of the UTF-8 bytes of `text` in lowercase hexadecimal. */
  calculateSha256(text: string): Promise<string>;
}
