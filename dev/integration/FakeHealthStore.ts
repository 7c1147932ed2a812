import { createStore } from 'zustand';

import type { HealthWorkout } from '../../src/domain/integrations/healthWorkout';
import type { HealthAccess, HealthStore } from '../../src/services/healthStore';

/** `failing` stores a workout and then rejects, as a save that is interrupted does. */
export const HEALTH_MODES = ['granted', 'denied', 'failing', 'unavailable'] as const;

interface FakeHealthState {
  mode: (typeof HEALTH_MODES)[number];
  workouts: HealthWorkout[];
}

export class FakeHealthStore implements HealthStore {
  provider: HealthStore['provider'] = 'healthKit';
  readonly stateStore = createStore<FakeHealthState>(() => ({ mode: 'granted', workouts: [] }));
  saveCallCount = 0;
  settingsOpenCount = 0;

  async getAccess(): Promise<HealthAccess> {
    const { mode } = this.stateStore.getState();
    return mode === 'failing' ? 'granted' : mode;
  }

  /** The mode is the user's answer. */
  async requestAccess(): Promise<void> {}

  async openAccessSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async saveWorkout(workout: HealthWorkout): Promise<void> {
    this.saveCallCount += 1;
    await this.deleteWorkout(workout.sessionId);
    this.stateStore.setState(({ workouts }) => ({ workouts: [...workouts, workout] }));
    if (this.stateStore.getState().mode === 'failing')
      throw new Error('saveWorkout rejects while mode=failing');
  }

  async deleteWorkout(sessionId: string): Promise<void> {
    this.stateStore.setState({
      workouts: this.listWorkouts().filter((workout) => workout.sessionId !== sessionId),
    });
  }

  listWorkouts(): HealthWorkout[] {
    return this.stateStore.getState().workouts;
  }

  setMode(mode: FakeHealthState['mode']): void {
    this.stateStore.setState({ mode });
  }
}
