// Hermes has no plural rules or list formats. The forced polyfills skip a check that is slow on phones.
/* eslint-disable @typescript-eslint/no-require-imports -- a language's data runs only when it is in use */
import '@formatjs/intl-listformat/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import type { Locale } from '../../data/messages/language';

// Ask for exactly these tags: matching any other needs Intl.Locale, whose polyfill is large.
const LOCALE_DATA: Record<Locale, () => void> = {
  'en-GB'() {
    require('@formatjs/intl-pluralrules/locale-data/en.js');
    require('@formatjs/intl-listformat/locale-data/en-GB.js');
  },
  es() {
    require('@formatjs/intl-pluralrules/locale-data/es.js');
    require('@formatjs/intl-listformat/locale-data/es.js');
  },
  de() {
    require('@formatjs/intl-pluralrules/locale-data/de.js');
    require('@formatjs/intl-listformat/locale-data/de.js');
  },
  fr() {
    require('@formatjs/intl-pluralrules/locale-data/fr.js');
    require('@formatjs/intl-listformat/locale-data/fr.js');
  },
  pt() {
    require('@formatjs/intl-pluralrules/locale-data/pt.js');
    require('@formatjs/intl-listformat/locale-data/pt.js');
  },
  zh() {
    require('@formatjs/intl-pluralrules/locale-data/zh.js');
    require('@formatjs/intl-listformat/locale-data/zh.js');
  },
};

export function loadLocaleData(locale: Locale): void {
  LOCALE_DATA[locale]();
}
