import { View } from 'react-native';
import { Badge, Thumbnail } from '@/components/atoms';
import { useFile } from '@/store/useFile';
import { useIsShortWindow } from '@/theme';
import { useFormatters } from '@/translations/useFormatters';
import { styles } from './styles';

const CELL_COUNT = 5;

function ThumbnailCell({ rowId, hiddenCount, style }) {
  const { formatNumber } = useFormatters();
  return (
    <Thumbnail file={useFile(rowId)} style={style}>
      {hiddenCount > 0 && <Badge title={`+${formatNumber(hiddenCount)}`} />}
    </Thumbnail>
  );
}

/**
 * The first files of `rowIds` and how many of `totalCount` are not shown, for a confirmation. With
 * `isFilling`, fewer files widen to fill the row.
 */
export function ThumbnailRow({ rowIds, totalCount = rowIds.length, isFilling = false }) {
  const shownRowIds = Array.from(rowIds.slice(0, CELL_COUNT));
  const isShortWindow = useIsShortWindow();
  return (
    <View aria-hidden style={[styles.row, isShortWindow && styles.smallRow]}>
      {shownRowIds.map((rowId, index) => (
        <ThumbnailCell
          key={rowId}
          rowId={rowId}
          style={[styles.cell, isFilling && styles.fillingCell]}
          hiddenCount={index === shownRowIds.length - 1 ? totalCount - shownRowIds.length : 0}
        />
      ))}
    </View>
  );
}
