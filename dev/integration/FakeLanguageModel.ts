import { createStore } from 'zustand';

import type { PromptExercise } from '../../src/services/createNoteRequest';
import type { LanguageModel, TextRequest } from '../../src/services/languageModel';

export const MODEL_MODES = ['unavailable', 'ready', 'failing'] as const;
type ModelMode = (typeof MODEL_MODES)[number];

/** Fills an English template from the prompt. It shows where a note appears, not what a model would write. */
export class FakeLanguageModel implements LanguageModel {
  readonly stateStore = createStore<{ mode: ModelMode }>(() => ({ mode: 'unavailable' }));

  isAvailable(): boolean {
    return this.stateStore.getState().mode !== 'unavailable';
  }

  async generateText({ prompt }: TextRequest): Promise<string> {
    const { mode } = this.stateStore.getState();
    if (mode !== 'ready') throw new Error(`generateText rejects while mode=${mode}`);
    const [{ exercise, totalReps, totalHoldSeconds, tipForNextTime }]: PromptExercise[] = JSON.parse(prompt);
    const amount = totalReps ? `${totalReps} reps` : `${totalHoldSeconds} seconds`;
    const tip = tipForNextTime ?? 'Keep the same steady pace next time.';
    return `Good work on your ${exercise.toLowerCase()}, with ${amount} in all. ${tip}`;
  }

  setMode(mode: ModelMode): void {
    this.stateStore.setState({ mode });
  }
}
