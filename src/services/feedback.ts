export interface Speech {
  /** Replaces whatever is being spoken. */
  speakText(text: string, language: string): void;
  stopSpeaking(): void;
}

export interface Haptics {
  playRepTick(): void;
}
