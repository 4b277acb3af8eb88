import { getLocales } from 'expo-localization';

export function preferredLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
