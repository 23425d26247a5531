import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { EmptyState, ScreenHeader } from '@/components/molecules';
import { ComparePanes } from '@/components/molecules/ComparePanes/ComparePanes';
import { ScreenLayout } from '@/components/templates';
import { RatingBar } from '@/screens/Ratings/RatingBar';
import { useRatingActions } from '@/screens/Ratings/useRatingActions';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { styles } from './styles';

/** Returns `getPaneDetails` for ComparePanes: what differs between two frames, and their ratings. */
function usePaneDetails(files) {
  const { formatBytes, formatDate } = useFormatters();
  const { rateFile } = useRatingActions();
  const [firstDay, secondDay] = files.map((file) => file?.displayDate.split('T')[0]);
  const getDateStyle = ({ displayDate }) =>
    firstDay === secondDay && displayDate.includes('T') ? 'exactTime' : 'day';

  return (file) => ({
    title: file.name,
    details: [
      file.displayDate && formatDate(file.displayDate, getDateStyle(file)),
      file.width && `${file.width} × ${file.height}`,
      formatBytes(file.sizeBytes),
    ]
      .filter(Boolean)
      .join(' · '),
    footer: (
      <View style={styles.ratingRow}>
        <RatingBar rating={file.tileRating} onChange={(rating) => rateFile(file.rowId, rating)} />
      </View>
    ),
  });
}

/**
 * Shows the two photos of the parameter `rowIds` with one zoom. With `otherRowIds`, which includes
 * the second, that pane pages through them.
 */
export function PhotoCompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { rowIds, otherRowIds = [] } = route.params;
  const [secondRowId, setSecondRowId] = useState(rowIds[1]);
  const files = [useFile(rowIds[0]), useFile(secondRowId)];
  const getPaneDetails = usePaneDetails(files);
  const isMissing = files.includes(null);
  const hasPages = otherRowIds.length > 1;

  function renderPageButton(step, icon, label) {
    const rowId = otherRowIds[otherRowIds.indexOf(secondRowId) + step];
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={rowId === undefined}
        onPress={() => setSecondRowId(rowId)}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={t('ratings:compare.action')}
      subtitle={isMissing ? undefined : t('ratings:compare.hint')}
      onBack={navigation.goBack}
    >
      {hasPages && renderPageButton(-1, 'chevron-left', t('ratings:compare.previous'))}
      {hasPages && renderPageButton(1, 'chevron-right', t('ratings:compare.next'))}
    </ScreenHeader>
  );

  // With a footer, the layout keeps the lower rating bar clear of the home bar.
  return (
    <ScreenLayout header={header} footer={<View />}>
      {isMissing ? (
        <EmptyState
          icon="compare"
          title={t('ratings:compare.gone')}
          message={t('ratings:compare.goneMessage')}
        >
          <Button variant="primary" title={t('common:done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <ComparePanes rowIds={[rowIds[0], secondRowId]} getPaneDetails={getPaneDetails} />
      )}
    </ScreenLayout>
  );
}
