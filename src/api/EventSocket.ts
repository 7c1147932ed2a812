import type { ApiTransport, Socket } from '../services/accountServices';
import type { Schemas, ServerEvent } from './types';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;

interface EventSocketListener {
  onEvent(event: ServerEvent): void;
  /** An authenticated connection was lost. */
  onDisconnect(): void;
}

/** Receives live events until `close` is called, reconnecting with exponential backoff. */
export class EventSocket {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private isAuthenticated = false;

  constructor(
    private readonly transport: ApiTransport,
    private readonly token: string,
    private readonly listener: EventSocketListener,
  ) {}

  open(): void {
    const message: Schemas['AuthenticateMessage'] = { type: 'authenticate', token: this.token };
    const url = `${this.transport.baseUrl.replace(/^http/, 'ws')}/api/v1/events`;
    const socket = this.transport.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify(message)),
      onMessage: (text) => {
        if (socket === this.socket) this.handleEvent(JSON.parse(text));
      },
      onClose: () => {
        if (socket === this.socket) this.scheduleReconnect();
      },
    });
    this.socket = socket;
    this.restartIdleTimer();
  }

  close(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isAuthenticated = false;
    socket?.close();
  }

  private handleEvent(event: ServerEvent): void {
    this.isAuthenticated = true;
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.restartIdleTimer();
    this.listener.onEvent(event);
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    if (this.isAuthenticated) this.listener.onDisconnect();
    this.close();
    // Jitter spreads the reconnections that follow a server restart.
    this.timer = setTimeout(() => this.open(), this.reconnectDelayMs * (0.5 + Math.random() / 2));
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }
}
