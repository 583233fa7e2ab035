// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Text falls back to English, while dates and numbers always follow `languageTag`. */
export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // React renders interpolated values as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
