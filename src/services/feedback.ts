export interface Speech {
  /** Resolves when the utterance has ended or was stopped. */
  speakText(text: string, language: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export interface AudioFocus {
  /** Lowers other apps' audio, and makes speech audible in silent mode. */
  duckOtherAudio(): Promise<void>;
  restoreOtherAudio(): Promise<void>;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Does nothing while no screen reader runs. With `isQueued`, it does not interrupt VoiceOver. */
  announceText(text: string, options?: { isQueued: boolean }): void;
}

export interface Haptics {
  playRepTick(): void;
}

export interface ScreenWakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
