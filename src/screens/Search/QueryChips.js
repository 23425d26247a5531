import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Chip } from '@/components/atoms';
import { KIND_ICONS } from '@/screens/fieldPresentation';
import { getSwatchColor } from './hues';
import { useStyles } from './styles';
import { useFilterText } from './useFilterText';
import { useFormatTerm } from './useFormatTerm';

function TermChip({ term, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = useFormatTerm()(term);
  const [{ value }] = term.parts;
  return (
    <Chip
      title={title}
      label={t('search:results.removeTerm', { term: title })}
      icon={term.type === 'kind' ? KIND_ICONS[value] : undefined}
      leading={
        term.type === 'color' && (
          <View style={[styles.chipSwatch, { backgroundColor: getSwatchColor(value) }]} />
        )
      }
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** A row of removable chips: the terms of a prompt, then the filters. */
export function QueryChips({ terms = [], filterGroups, onRemoveTerm, onRemoveFilter }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatChip } = useFilterText();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bannerChips}
    >
      {terms.map((term) => (
        <TermChip key={term.text} term={term} onRemove={() => onRemoveTerm(term)} />
      ))}
      {filterGroups.map((filters, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && (
            <AppText variant="smallLabel">{t('search:filters.operators.or')}</AppText>
          )}
          {filters.map((filter, index) => (
            <Chip
              key={index}
              icon="filter-variant"
              title={formatChip(filter)}
              label={t('search:filters.removeNamed', { filter: formatChip(filter) })}
              trailingIcon="close"
              onPress={() => onRemoveFilter(filter)}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}
