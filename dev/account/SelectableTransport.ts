import { createHttpTransport } from '../../src/platform/account/createHttpTransport';
import type {
  ApiTransport,
  RequestOptions,
  Socket,
  SocketListener,
} from '../../src/services/accountServices';
import { FakeApi } from './fakeApi/FakeApi';

export type ApiSource = 'server' | 'fake';

/** Lets the dev panel switch between the development server and the in-memory fake. */
export class SelectableTransport implements ApiTransport {
  source: ApiSource = 'server';
  readonly fake = new FakeApi();
  readonly server: ApiTransport;

  constructor(serverUrl: string) {
    this.server = createHttpTransport(serverUrl);
  }

  get baseUrl(): string {
    return this[this.source].baseUrl;
  }

  selectSource(source: ApiSource): void {
    this.source = source;
  }

  sendRequest(request: Request, options: RequestOptions): Promise<Response> {
    return this[this.source].sendRequest(request, options);
  }

  openSocket(url: string, listener: SocketListener): Socket {
    return this[this.source].openSocket(url, listener);
  }
}
