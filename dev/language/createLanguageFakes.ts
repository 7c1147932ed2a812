import { LANGUAGES } from '../../src/i18n/languages';
import type {
  Direction,
  LanguageServices,
  LayoutDirection,
  SpeechVoices,
} from '../../src/services/languageServices';

class FakeLayoutDirection implements LayoutDirection {
  currentDirection: Direction = 'ltr';
  nextDirection: Direction = 'ltr';
  reloadCount = 0;

  setNextDirection(direction: Direction): void {
    this.nextDirection = direction;
  }

  async reloadApp(): Promise<void> {
    this.reloadCount += 1;
    this.currentDirection = this.nextDirection;
  }
}

class FakeSpeechVoices implements SpeechVoices {
  installedLanguages: readonly string[] = LANGUAGES;

  async findVoiceLanguage(localeTag: string): Promise<string | null> {
    return this.installedLanguages.find((language) => localeTag.startsWith(language)) ?? null;
  }
}

export interface LanguageFakes extends LanguageServices {
  layoutDirection: FakeLayoutDirection;
  speechVoices: FakeSpeechVoices;
}

export function createLanguageFakes(): LanguageFakes {
  return { layoutDirection: new FakeLayoutDirection(), speechVoices: new FakeSpeechVoices() };
}
