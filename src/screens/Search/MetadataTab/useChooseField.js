import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { listPresentedFields } from '@/screens/fieldPresentation';
import { FILTER_FIELD_KEYS } from '@/services/search/filterRows';

/** Returns `chooseField(currentField)`, which resolves with a filter field or undefined. */
export function useChooseField() {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  return (currentField) =>
    showOverlay(MenuSheet, {
      title: t('search:filters.chooseField'),
      selectedValue: currentField,
      items: listPresentedFields(FILTER_FIELD_KEYS).map(({ key, icon }) => ({
        value: key,
        title: t(`search:filters.menu.${key}`),
        icon,
      })),
    });
}
