import type { AudioFocus, Haptics, ScreenReader, ScreenWakeLock, Speech } from '../../src/services/feedback';

/** Records what is spoken. Without `output`, each utterance ends at once. */
export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];

  constructor(private readonly output?: Speech) {}

  async speakText(text: string, language: string): Promise<void> {
    this.spokenTexts.push(text);
    await this.output?.speakText(text, language);
  }

  async stopSpeaking(): Promise<void> {
    await this.output?.stopSpeaking();
  }
}

export class FakeAudioFocus implements AudioFocus {
  readonly changes: ('duck' | 'restore')[] = [];

  async duckOtherAudio(): Promise<void> {
    this.changes.push('duck');
  }

  async restoreOtherAudio(): Promise<void> {
    this.changes.push('restore');
  }
}

export class FakeScreenReader implements ScreenReader {
  readonly announcedTexts: string[] = [];
  isRunning = false;

  async isEnabled(): Promise<boolean> {
    return this.isRunning;
  }

  announceText(text: string): void {
    this.announcedTexts.push(text);
  }
}

export class FakeHaptics implements Haptics {
  tickCount = 0;

  playRepTick(): void {
    this.tickCount += 1;
  }
}

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  async acquireLock(): Promise<void> {
    this.isHeld = true;
  }

  async releaseLock(): Promise<void> {
    this.isHeld = false;
  }
}
