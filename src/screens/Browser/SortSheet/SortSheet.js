import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Checkbox, Icon } from '@/components/atoms';
import { ListRow, Sheet } from '@/components/molecules';
import { listPresentedFields } from '@/screens/fieldPresentation';
import { FIELD_SORT_KEYS, isMapSort, RANK_SORT, selectFieldSort } from '@/services/browsing/sorts';
import { LayoutChoices } from './LayoutChoices';
import { useStyles } from './styles';
import { TileSizeRow } from './TileSizeRow';

const MAX_DIRECTION_WIDTH_SHARE = 0.52;
const SORT_FIELDS = listPresentedFields(FIELD_SORT_KEYS);
const MAIN_FIELDS = SORT_FIELDS.filter((field) => field.isMainSort);
const METADATA_FIELDS = SORT_FIELDS.filter((field) => !field.isMainSort);

/** Pressing the row of the current sort reverses it. */
function FieldRow({ sortKey, icon, sort, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const maxWidth = useWindowDimensions().width * MAX_DIRECTION_WIDTH_SHARE;
  const title = t(`browser:sort.keys.${sortKey}`);
  const isCurrent = sort.key === sortKey;
  const directionName = `${sortKey}.${sort.direction}`;
  const directionTitle = isCurrent ? t(`browser:sort.directions.${directionName}`) : null;

  return (
    <ListRow
      role="radio"
      icon={icon}
      title={title}
      label={isCurrent ? `${title}, ${directionTitle}` : title}
      aria-checked={isCurrent}
      accessibilityHint={isCurrent ? t('browser:sort.reverseHint') : undefined}
      onPress={() => onChoose(selectFieldSort(sortKey, sort))}
      trailing={
        isCurrent && (
          <View style={[styles.direction, { maxWidth }]}>
            <Icon
              name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
              size={18}
              color="background"
            />
            <AppText variant="chip" color="background" style={styles.directionTitle}>
              {directionTitle}
            </AppText>
          </View>
        )
      }
    />
  );
}

/** Closes with the chosen sort, or undefined. `isRanked` adds the order of a ranked result set. */
export function SortSheet({ sort, isRanked, onClose }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(METADATA_FIELDS.some(({ key }) => key === sort.key));
  const isByRank = sort.key === RANK_SORT.key;

  const renderFieldRows = (fields) =>
    fields.map(({ key, icon }) => (
      <FieldRow key={key} sortKey={key} icon={icon} sort={sort} onChoose={onClose} />
    ));

  return (
    <Sheet title={t('browser:sort.title')} onDismiss={onClose}>
      <LayoutChoices sort={sort} onChoose={onClose} />
      {isRanked && (
        <ListRow
          role="radio"
          icon="podium"
          title={t('browser:sort.keys.rank')}
          aria-checked={isByRank}
          trailing={isByRank && <Checkbox checked />}
          onPress={() => onClose(RANK_SORT)}
        />
      )}
      {renderFieldRows(MAIN_FIELDS)}
      {isExpanded ? (
        renderFieldRows(METADATA_FIELDS)
      ) : (
        <ListRow
          hasChevron
          icon="camera-outline"
          title={t('browser:sort.moreFields')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isMapSort(sort) && <TileSizeRow />}
    </Sheet>
  );
}
