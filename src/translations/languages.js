import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ru } from './ru';

export const RESOURCES = { en, ru, de, es };
export const NAMESPACES = Object.keys(en);

/** Each language under its own name, so that a user can find it from any other. */
export const LANGUAGE_NAMES = { en: 'English', ru: 'Русский', de: 'Deutsch', es: 'Español' };

/**
 * Returns a locale such as "en-GB" for `language`, a language code or "system". The region of the
 * matching device locale is kept, because it decides how dates and numbers are written.
 */
export function resolveLocale(language, deviceLocales) {
  const isMatch = ({ languageCode }) =>
    language === 'system' ? languageCode in RESOURCES : languageCode === language;
  const deviceLocale = deviceLocales.find(isMatch);
  if (deviceLocale) {
    return [deviceLocale.languageCode, deviceLocale.countryCode].filter(Boolean).join('-');
  }
  return language === 'system' ? 'en' : language;
}
