import { useTranslation } from 'react-i18next';
import { AppText, Touchable } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { getChoices } from '@/services/search/filterRows';
import { useFilterText } from '../useFilterText';
import { useStyles } from './styles';

/** The value of a field that has a fixed list of them, such as the kind. */
export function ChoiceInput({ row, fieldTitle, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { formatChoice } = useFilterText();

  async function chooseValue() {
    const text = await showOverlay(MenuSheet, {
      title: fieldTitle,
      selectedValue: row.text,
      items: getChoices(row.field).map((value) => ({
        value,
        title: formatChoice(row.field, value),
      })),
    });
    if (text) {
      onChange({ text });
    }
  }

  const title = row.text ? formatChoice(row.field, row.text) : t('search:filters.anyValue');
  return (
    <Touchable label={`${fieldTitle}: ${title}`} style={styles.choice} onPress={chooseValue}>
      <AppText variant="chip" color={row.text ? 'foreground' : 'secondaryText'}>
        {title}
      </AppText>
    </Touchable>
  );
}
