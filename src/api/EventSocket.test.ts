import { EventSocket } from './EventSocket';

let connections, listener, eventSocket;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  connections = [];
  listener = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  function openSocket(url, socketListener) {
    connections.push({ url, ...socketListener, send: jest.fn(), close: jest.fn() });
    return connections.at(-1);
  }
  eventSocket = new EventSocket({ baseUrl: 'https://api.example', openSocket }, 'secret', listener);
  eventSocket.open();
});

afterEach(() => {
  eventSocket.close();
  jest.restoreAllMocks();
});

test('sends the token in the first message and not in the URL', () => {
  connections[0].onOpen();

  expect(connections[0].url).toBe('wss://api.example/api/v1/events');
  expect(connections[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

function measureReconnectDelayMs() {
  const startMs = Date.now();
  connections.at(-1).onClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('doubles the reconnection delay up to 30 s', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay once an event arrives', () => {
  measureReconnectDelayMs();

  connections.at(-1).onMessage('{"type":"ready"}');

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('replaces a connection that has had no heartbeat for a minute', () => {
  connections[0].onMessage('{"type":"ready"}');

  jest.advanceTimersByTime(61_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('does not reconnect after close', () => {
  eventSocket.close();
  connections[0].onClose();

  jest.advanceTimersByTime(120_000);

  expect(connections).toHaveLength(1);
});
