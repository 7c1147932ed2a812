import type { Haptics, Speech } from '../../src/services/feedback';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];

  constructor(private readonly output?: Speech) {}

  speakText(text: string, language: string): void {
    this.spokenTexts.push(text);
    this.output?.speakText(text, language);
  }

  stopSpeaking(): void {
    this.output?.stopSpeaking();
  }
}

export class FakeHaptics implements Haptics {
  tickCount = 0;

  playRepTick(): void {
    this.tickCount += 1;
  }
}
