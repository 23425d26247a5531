import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/atoms';
import { useDebouncedValue } from '@/components/hooks';
import { Notice } from '@/components/molecules';
import { parseRow } from '@/services/search/filterRows';
import { useAppStores } from '@/store/AppContext';
import { useFilteredCount } from '@/store/queries/searchQueries';
import { SPACING } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { CoverageNote } from '../CoverageNote';
import { SearchButton } from '../SearchButton';
import { SearchRunNotice } from '../SearchRunNotice';
import { TabBody } from '../TabBody/TabBody';
import { useFilterText } from '../useFilterText';
import { useSearchRun } from '../useSearchRun';
import { FilterRow } from './FilterRow';
import { useChooseField } from './useChooseField';
import { useFilterForm } from './useFilterForm';

/** `count` is undefined without filters and until the first answer. */
function useResultCount(scope, filterGroups) {
  const { data, error, refetch } = useFilteredCount(scope, useDebouncedValue(filterGroups));
  return { count: filterGroups.length > 0 ? (data ?? undefined) : undefined, error, refetch };
}

function MetadataTabView({ scope }) {
  const { t } = useTranslation();
  const { filterRows, filterGroups } = useAppStores().search;
  const { formatError } = useFormatters();
  const { formatSentence } = useFilterText();
  const { control, fields, changeRow, removeRow, addRow, resetRows } = useFilterForm();
  const { count, error, refetch } = useResultCount(scope, filterGroups);
  const chooseField = useChooseField();
  const run = useSearchRun(scope);
  const scrollRef = useRef(null);
  const rowOffsets = useRef({});
  const listHeight = useRef(0);
  const [focusedId, setFocusedId] = useState(null);

  async function addFilter() {
    const field = await chooseField();
    if (field) {
      addRow(field);
    }
  }

  /** The keyboard shortens the list, which could hide the row that is being typed in. */
  function revealFocusedRow({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < listHeight.current;
    listHeight.current = layout.height;
    if (hasShrunk && focusedId in rowOffsets.current) {
      scrollRef.current.scrollTo({ y: rowOffsets.current[focusedId] - SPACING.sm });
    }
  }

  const hasFilters = filterGroups.length > 0;
  const hasInvalidRow = filterRows.some((row) => parseRow(row).errorName);
  const hasCount = count !== undefined && !hasInvalidRow;
  const footer = (
    <SearchButton
      run={run}
      title={hasCount ? t('search:filters.showCount', { count }) : t('search:filters.show')}
      isDisabled={!hasFilters || hasInvalidRow || count === 0}
      onPress={() => run.startSearch({ type: 'metadata', payload: {} })}
    >
      <Button title={t('search:filters.reset')} onPress={resetRows} />
    </SearchButton>
  );

  return (
    <TabBody ref={scrollRef} footer={footer} onLayout={revealFocusedRow}>
      {fields.map(({ id }, index) => (
        <FilterRow
          key={id}
          control={control}
          index={index}
          scope={scope}
          isFocused={id === focusedId}
          onFocus={() => setFocusedId(id)}
          onChange={(changes) => changeRow(index, changes)}
          onRemove={() => removeRow(index)}
          onLayout={({ nativeEvent }) => {
            rowOffsets.current[id] = nativeEvent.layout.y;
          }}
        />
      ))}
      <Button
        variant="dashed"
        size="small"
        icon="plus"
        title={t('search:filters.add')}
        onPress={addFilter}
      />
      <AppText variant="caption" color="secondaryText">
        {hasFilters ? formatSentence(filterGroups) : t('search:filters.hint')}
      </AppText>
      {hasFilters && <CoverageNote scope={scope} />}
      {hasCount && count === 0 && (
        <Notice
          icon="magnify-close"
          iconColor="foreground"
          title={t('search:nothingFound')}
          message={t('search:emptyReasons.filters')}
        />
      )}
      {error && (
        <Notice title={t('search:failed')} message={formatError(error)}>
          <Button size="small" title={t('common:retry')} onPress={() => refetch()} />
        </Notice>
      )}
      {run.error && <SearchRunNotice run={run} />}
    </TabBody>
  );
}

export const MetadataTab = observer(MetadataTabView);
