import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';

const FIELD_ICONS = {
  camera: 'camera-outline',
  lens: 'camera-iris',
  iso: 'film',
  date: 'calendar-range',
  keyword: 'key-outline',
  caption: 'text',
  aspect: 'aspect-ratio',
  name: 'file-outline',
  tag: 'tag-outline',
};

/** Returns `chooseField(currentField)`, which resolves with a filter field or undefined. */
export function useChooseField() {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  return (currentField) =>
    showOverlay(MenuSheet, {
      title: t('search:filters.chooseField'),
      selectedValue: currentField,
      items: Object.entries(FIELD_ICONS).map(([field, icon]) => ({
        value: field,
        title: t(`search:filters.menu.${field}`),
        icon,
      })),
    });
}
