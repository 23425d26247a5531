import { useTranslation } from 'react-i18next';
import { createFormatters } from './formatters';

const formattersByLocale = {};

function getFormatters(i18n, locale) {
  formattersByLocale[locale] ??= createFormatters(locale, i18n.getFixedT(locale));
  return formattersByLocale[locale];
}

export function useFormatters() {
  const { i18n } = useTranslation();
  return getFormatters(i18n, i18n.language);
}
