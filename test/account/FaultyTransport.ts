import { REQUEST_TIMEOUT_MS } from '../../src/api/client';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Each fault gets a function that delivers the request to the server, and the request's abort signal. */
export const FAULTS = {
  'is dropped': () => Promise.reject(new Error('The connection was refused')),
  'loses its response': (deliverRequest, signal) => deliverRequest().then(() => rejectOnAbort(signal)),
  'times out': (_deliverRequest, signal) => rejectOnAbort(signal),
  'is delayed': (deliverRequest) =>
    new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS - 1)).then(deliverRequest),
  'is duplicated': (deliverRequest) => deliverRequest().then(deliverRequest),
  'gets status 500': async () => new Response('{"code":"internal_error"}', { status: 500 }),
  "gets a proxy's error page": async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
};

/** Forwards to a `FakeApi`, applying each injected fault to the next matching request. */
export class FaultyTransport {
  pendingFaults = [];

  constructor(server) {
    this.server = server;
    this.baseUrl = server.baseUrl;
  }

  /** `pattern` is tested against a line like "PUT /api/v1/backup". */
  injectFault(pattern, applyFault) {
    this.pendingFaults.push({ pattern, applyFault });
  }

  async sendRequest(request, options) {
    const { method, url, headers } = request;
    const body = (await request.text()) || undefined;
    const deliverRequest = () =>
      this.server.sendRequest(new Request(url, { method, headers, body }), options);
    const index = this.pendingFaults.findIndex(({ pattern }) =>
      pattern.test(`${method} ${new URL(url).pathname}`),
    );
    if (index === -1) return deliverRequest();
    return this.pendingFaults.splice(index, 1)[0].applyFault(deliverRequest, options.signal);
  }

  openSocket(url, listener) {
    return this.server.openSocket(url, listener);
  }
}
