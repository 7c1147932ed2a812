import type {
  ApiTransport,
  RequestOptions,
  Socket,
  SocketListener,
  TransferProgress,
} from '../../services/accountServices';

function readResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const [, name, value] of xhr.getAllResponseHeaders().matchAll(/^([\w-]+): (.*)$/gm))
    headers.append(name, value);
  // A response with status 204 must have a null body.
  return new Response(xhr.responseText || null, { status: xhr.status, headers });
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
async function sendRequest(request: Request, { signal, onProgress }: RequestOptions): Promise<Response> {
  const body = await request.text();
  const createProgressListener = (direction: TransferProgress['direction']) => (event: ProgressEvent) =>
    onProgress({ direction, transferredBytes: event.loaded, totalBytes: Math.max(event.total, 0) });

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.upload.addEventListener('progress', createProgressListener('upload'));
    xhr.addEventListener('progress', createProgressListener('download'));
    xhr.addEventListener('load', () => resolve(readResponse(xhr)));
    for (const eventType of ['error', 'timeout', 'abort'])
      xhr.addEventListener(eventType, () =>
        reject(new Error(`XMLHttpRequest ended with event=${eventType}`)),
      );
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body || null);
  });
}

function openSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event) => listener.onMessage(String(event.data));
  socket.onclose = () => listener.onClose();
  return socket;
}

export function createHttpTransport(baseUrl: string): ApiTransport {
  return { baseUrl: baseUrl.replace(/\/$/, ''), sendRequest, openSocket };
}
