import type { Release } from '../feedback/types';

export type Language = 'en' | 'es' | 'de' | 'fr' | 'pt' | 'zh';

export interface BackButton {
  /** The latest listener alone hears a press. */
  listen(onPress: () => void): Release;
}

export interface SystemServices {
  backButton: BackButton;
  /** Must come before a language's first plural or list. English is loaded from the start. */
  loadLocaleData(language: Language): void;
  /** Starts the app afresh. */
  restart(): void;
}
