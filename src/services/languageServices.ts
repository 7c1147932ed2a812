export type Direction = 'ltr' | 'rtl';

/** React Native fixes the layout direction when it loads the app. */
export interface LayoutDirection {
  readonly currentDirection: Direction;
  /** Persists `direction` for the next reload or launch. */
  setNextDirection(direction: Direction): void;
  reloadApp(): Promise<void>;
}

export interface SpeechVoices {
  /** Resolves to the `language` that `Speech` takes for `localeTag`, or to null if the device has no voice. */
  findVoiceLanguage(localeTag: string): Promise<string | null>;
}

export interface LanguageServices {
  layoutDirection: LayoutDirection;
  speechVoices: SpeechVoices;
}
