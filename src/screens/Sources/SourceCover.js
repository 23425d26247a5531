import { Thumbnail, Touchable } from '@/components/atoms';
import { COVER_FILE_COUNT } from '@/services/indexing/progress';
import { useSourceCoverFiles } from '@/store/queries/sourceQueries';
import { useIsShortWindow } from '@/theme';
import { useStyles } from './styles';

/** The newest thumbnails of a source. Screen readers skip it: the row below opens the same screen. */
export function SourceCover({ source, onPress }) {
  const styles = useStyles();
  const { data: coverFiles = [] } = useSourceCoverFiles(source);

  const cellStyle = useIsShortWindow() ? styles.shortCoverCell : styles.coverCell;
  return (
    <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.cover}>
      {Array.from({ length: COVER_FILE_COUNT }, (_, index) => (
        <Thumbnail key={index} file={coverFiles[index]} style={cellStyle} />
      ))}
    </Touchable>
  );
}
