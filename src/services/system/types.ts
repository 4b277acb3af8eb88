import type { Locale } from '../../data/messages/language';
import type { Release } from '../feedback/types';

export interface BackButton {
  /** The latest listener alone hears a press. */
  listen(onPress: () => void): Release;
}

export interface SystemServices {
  backButton: BackButton;
  /** Must come before a language's first plural or list. English is loaded from the start. */
  loadLocaleData(locale: Locale): void;
  /** As codes without a region, the most preferred first. */
  preferredLanguages(): string[];
  /** Starts the app afresh. */
  restart(): void;
}
