// Hermes has no Intl.PluralRules, and i18next silently falls back to one/other without it.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { getLocales } from 'react-native-localize';
import { resolveLocale, RESOURCES } from './languages';

/** Returns the locale for the `language` setting on this device. */
export function getLocale(language) {
  return resolveLocale(language, getLocales());
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: getLocale('system'),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
