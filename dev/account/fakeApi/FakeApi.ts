import { ApiError } from '../../../src/api/errors';
import type { Schemas } from '../../../src/api/types';
import type {
  ApiTransport,
  RequestOptions,
  Socket,
  SocketListener,
} from '../../../src/services/accountServices';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { BACKUP_ROUTES } from './backupRoutes';
import { FakeDatabase } from './FakeDatabase';
import { FRIEND_ROUTES } from './friendRoutes';
import { INVITE_ROUTES } from './inviteRoutes';
import { RANKING_ROUTES } from './rankingRoutes';

const ROUTES = [...ACCOUNT_ROUTES, ...BACKUP_ROUTES, ...FRIEND_ROUTES, ...INVITE_ROUTES, ...RANKING_ROUTES];

function createResponse(body: unknown): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(typeof body === 'string' ? body : JSON.stringify(body));
}

function createErrorResponse({ status, code, details, message }: ApiError): Response {
  const body: Schemas['ErrorRead'] = { status, code, details, message, requestId: 'fake' };
  return new Response(JSON.stringify(body), { status });
}

/** The endpoints that the app uses, in memory. e2e/contract checks it against the server. */
export class FakeApi implements ApiTransport {
  readonly baseUrl = 'https://fake-api.invalid';
  readonly database = new FakeDatabase();
  /** "METHOD /path" of each request that was answered. */
  readonly requestLog: string[] = [];
  isReachable = true;

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) for (const listener of this.database.userIdsBySocket.keys()) this.closeSocket(listener);
  }

  async sendRequest(request: Request, { onProgress }: RequestOptions): Promise<Response> {
    const text = await request.text();
    if (!this.isReachable) throw new Error('The request failed, because isReachable is false');
    if (text) onProgress({ direction: 'upload', transferredBytes: text.length, totalBytes: text.length });
    try {
      return createResponse(this.routeRequest(request, text));
    } catch (error) {
      if (error instanceof ApiError) return createErrorResponse(error);
      throw error;
    }
  }

  openSocket(_url: string, listener: SocketListener): Socket {
    let isClosed = false;
    void Promise.resolve().then(() => {
      if (!isClosed) return this.isReachable ? listener.onOpen() : listener.onClose();
    });
    return {
      send: (text) => this.authenticateSocket(listener, JSON.parse(text)),
      close: () => {
        isClosed = true;
        this.closeSocket(listener);
      },
    };
  }

  private authenticateSocket(listener: SocketListener, { token }: Schemas['AuthenticateMessage']): void {
    const user = this.database.findUserByToken(token);
    if (!user || user.isSuspended) return listener.onClose();
    this.database.userIdsBySocket.set(listener, user.profile.id);
    listener.onMessage(JSON.stringify({ type: 'ready' }));
  }

  private closeSocket(listener: SocketListener): void {
    if (this.database.userIdsBySocket.delete(listener)) listener.onClose();
  }

  private routeRequest({ method, url, headers }: Request, text: string): unknown {
    const { pathname, searchParams } = new URL(url);
    const requestLine = `${method} ${pathname}`;
    this.requestLog.push(requestLine);
    const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
    if (!route) throw new ApiError(404, 'not_found');
    return route.handleRequest({
      database: this.database,
      token: headers.get('Authorization')?.replace('Bearer ', '') ?? '',
      pathParameter: route.pattern.exec(requestLine)?.[1] ?? '',
      query: searchParams,
      headers,
      body: headers.get('Content-Type') === 'application/json' ? JSON.parse(text) : text,
    });
  }
}
