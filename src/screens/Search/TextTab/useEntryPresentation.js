import { useTranslation } from 'react-i18next';
import { FIELD_PRESENTATION, KIND_ICONS } from '@/screens/fieldPresentation';
import { useFormatters } from '@/translations/useFormatters';

const ENTRY_ICONS = {
  year: FIELD_PRESENTATION.date.icon,
  place: 'city-variant-outline',
  directory: 'folder-outline',
};

/** Returns `getPresentation(entry)`: the `icon`, `title`, `countText` and `label` of an entry. */
export function useEntryPresentation() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return function getPresentation({ type, text, fileCount }) {
    const isKind = type === 'kind';
    const title = isKind ? t(`search:kinds.${text}`) : text;
    return {
      icon: isKind ? KIND_ICONS[text] : (ENTRY_ICONS[type] ?? FIELD_PRESENTATION[type].icon),
      title,
      countText: formatNumber(fileCount),
      label: `${title}, ${t('common:fileCount', { count: fileCount })}`,
    };
  };
}
