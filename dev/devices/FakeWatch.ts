import { createStore } from 'zustand';

import type { HeartRateReading, Watch, WatchAvailability, WatchState } from '../../src/services/watch';
import { ListenerSet } from '../fakes/ListenerSet';

interface FakeWatchState {
  availability: WatchAvailability;
  isReachable: boolean;
  receivedState: WatchState | null;
  tapCount: number;
  launchCount: number;
  bpm: number | null;
}

/** Applies the same rules to a state as the watch apps do. */
export class FakeWatch implements Watch {
  readonly store = createStore<FakeWatchState>(() => ({
    availability: 'unpaired',
    isReachable: true,
    receivedState: null,
    tapCount: 0,
    launchCount: 0,
    bpm: null,
  }));
  private lastSentState: WatchState | null = null;
  private readonly listeners = new ListenerSet<HeartRateReading>();

  async getAvailability(): Promise<WatchAvailability> {
    return this.store.getState().availability;
  }

  async openApp(): Promise<void> {
    this.assertConnected();
    this.store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  }

  async sendState(state: WatchState): Promise<void> {
    this.lastSentState = state;
    this.assertConnected();
    this.receiveState(state);
  }

  onHeartRate(listener: (reading: HeartRateReading) => void): () => void {
    return this.listeners.addListener(listener);
  }

  setConnection(changes: Partial<Pick<FakeWatchState, 'availability' | 'isReachable'>>): void {
    this.store.setState(changes);
    if (this.isConnected() && this.lastSentState) this.receiveState(this.lastSentState);
  }

  sendHeartRate(bpm: number, measuredAtMs = Date.now()): void {
    this.store.setState({ bpm });
    if (this.isConnected()) this.listeners.emitEvent({ bpm, measuredAtMs });
  }

  private isConnected(): boolean {
    const { availability, isReachable } = this.store.getState();
    return availability === 'ready' && isReachable;
  }

  private assertConnected(): void {
    if (!this.isConnected()) throw new Error('The watch is not reachable');
  }

  private receiveState(state: WatchState): void {
    const { receivedState, tapCount } = this.store.getState();
    if (receivedState && state.sentAtMs <= receivedState.sentAtMs) return;
    const shouldTap = Date.now() < state.tapExpiresAtMs;
    this.store.setState({ receivedState: state, tapCount: shouldTap ? tapCount + 1 : tapCount });
  }
}
