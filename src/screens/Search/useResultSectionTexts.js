import { useTranslation } from 'react-i18next';

/** Returns `getSectionTexts(section)`: its `title`, and a `note` or null for the count. */
export function useResultSectionTexts() {
  const { t } = useTranslation();

  return function getSectionTexts({ key, matchedTerms, missingTerms }) {
    if (!missingTerms) {
      return { title: t(`search:sections.${key}`), note: null };
    }
    if (missingTerms.length === 0) {
      const count = matchedTerms.length;
      return {
        title: t('search:sections.complete'),
        note: count > 1 ? t('search:sections.allTerms', { termCount: count }) : null,
      };
    }
    const listTerms = (terms) =>
      terms.map(({ text }) => t('search:sections.term', { text })).join(', ');
    // The shorter list fits the header.
    const title =
      missingTerms.length > matchedTerms.length
        ? t('search:sections.only', { terms: listTerms(matchedTerms) })
        : t('search:sections.without', { terms: listTerms(missingTerms) });
    return { title, note: null };
  };
}
