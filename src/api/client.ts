import createClient, { type Client } from 'openapi-fetch';

import type { ApiTransport, TransferProgress } from '../services/accountServices';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Page, Schemas } from './types';

/** A request fails after this long without transferring a byte, so a large backup can take longer in total. */
export const REQUEST_TIMEOUT_MS = 10_000;
const MAX_PAGE_SIZE = 100;

/** Every method rejects with `ApiError` or `NetworkError` unless the response is a success. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  transport: ApiTransport;
  token?: string;
  /** Aborts running requests and refuses new ones. */
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
  /** Called after every request, with null for a success. */
  onSettled?(error: unknown): void;
}

async function sendWithTimeout(request: Request, options: ApiClientOptions): Promise<Response> {
  const { transport, signal, onProgress } = options;
  if (signal?.aborted) throw new NetworkError('The request was not sent, because signal is aborted');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  function reportProgress(progress: TransferProgress): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    onProgress?.(progress);
  }

  try {
    return await transport.sendRequest(request, { signal: controller.signal, onProgress: reportProgress });
  } catch (cause) {
    throw new NetworkError(`A ${request.method} request got no response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

async function readError(response: Response): Promise<Error> {
  const body: Partial<Schemas['ErrorRead']> | null = await response.json().catch(() => null);
  return body?.code
    ? new ApiError(response.status, body.code, body.details)
    : new NetworkError(`A response with status=${response.status} has no API error body`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    try {
      const response = await sendWithTimeout(request, options);
      if (!response.ok) throw await readError(response);
      options.onSettled?.(null);
      return response;
    } catch (error) {
      options.onSettled?.(error);
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: options.transport.baseUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: sendRequest,
  });
}

/** Returns the body of a call to an endpoint that always has one. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call;
  if (data === undefined) throw new NetworkError('A successful response has no body');
  return data;
}

export async function readAllPages<Item>(
  requestPage: (query: { offset: number; limit: number }) => Promise<{ data?: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page: Page<Item> = await readBody(requestPage({ offset, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    offset = page.nextOffset;
  }
  return items;
}
