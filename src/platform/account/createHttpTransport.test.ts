/** Runs the transport on React Native's own XMLHttpRequest and fetch classes, over a mock of the native module. */
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { Headers, Request, Response } from 'whatwg-fetch';

import { createApiClient, readBody, REQUEST_TIMEOUT_MS } from '../../api/client';
import { NetworkError } from '../../api/errors';
import { createHttpTransport } from './createHttpTransport';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn(), abortRequest: jest.fn() },
}));

const REQUEST_ID = 7;
const listenersByEventName = new Map();

let api, onProgress;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(globalThis, { XMLHttpRequest: NativeXMLHttpRequest, Headers, Request, Response });
  RCTNetworking.addListener.mockImplementation((eventName, listener) => {
    listenersByEventName.set(eventName, listener);
    return { remove: () => listenersByEventName.delete(eventName) };
  });
  RCTNetworking.sendRequest.mockImplementation((...nativeArguments) =>
    nativeArguments.find((value) => typeof value === 'function')(REQUEST_ID),
  );
  onProgress = jest.fn();
  api = createApiClient({
    transport: createHttpTransport('https://api.example/'),
    token: 'secret',
    onProgress,
  });
});

async function emitEvent(eventName, ...values) {
  await jest.advanceTimersByTimeAsync(0);
  listenersByEventName.get(eventName)([REQUEST_ID, ...values]);
}

async function emitResponse(status, chunks = []) {
  await emitEvent('didReceiveNetworkResponse', status, { 'Content-Type': 'application/json' });
  for (const [index, chunk] of chunks.entries())
    await emitEvent('didReceiveNetworkIncrementalData', chunk, index + 1, chunks.length);
  await emitEvent('didCompleteNetworkResponse', '');
}

test('sends the method, the URL, the headers and the body', async () => {
  const call = api.PUT('/api/v1/me/visibility', { body: { isVisible: true } });
  await emitResponse(204);
  await call;

  const [method, , url, headers, body] = RCTNetworking.sendRequest.mock.calls[0];
  expect({ method, url, headers, body }).toEqual({
    method: 'PUT',
    url: 'https://api.example/api/v1/me/visibility',
    headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
    body: '{"isVisible":true}',
  });
});

test('joins a response that arrives in chunks', async () => {
  const call = readBody(api.GET('/api/v1/me'));

  await emitResponse(200, ['{"displayName":', '"سامي"}']);

  expect(await call).toEqual({ displayName: 'سامي' });
});

test('reports progress in both directions', async () => {
  const call = api.PUT('/api/v1/totals', { body: { items: [] } });

  await emitEvent('didSendNetworkData', 4, 12);
  await emitResponse(200, ['{}']);
  await call;

  expect(onProgress.mock.calls.flat()).toEqual([
    { direction: 'upload', transferredBytes: 4, totalBytes: 12 },
    { direction: 'download', transferredBytes: 1, totalBytes: 1 },
  ]);
});

test('rejects with NetworkError when the connection fails', async () => {
  const pendingError = api.GET('/api/v1/me').catch((error) => error);

  await emitEvent('didCompleteNetworkResponse', 'The Internet connection appears to be offline.');

  expect(await pendingError).toBeInstanceOf(NetworkError);
});

test('aborts the native request at the timeout', async () => {
  const pendingError = api.GET('/api/v1/me').catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await pendingError).toBeInstanceOf(NetworkError);
  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('lets a transfer that makes progress outlast the timeout', async () => {
  const call = api.PUT('/api/v1/totals', { body: { items: [] } });

  for (const transferredBytes of [4, 8, 12]) {
    await emitEvent('didSendNetworkData', transferredBytes, 12);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  }
  await emitResponse(204);

  expect((await call).response.status).toBe(204);
});
