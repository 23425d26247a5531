import { keepPreviousData } from '@tanstack/react-query';
import { Thumbnail, Touchable } from '@/components/atoms';
import { COVER_FILE_COUNT, countRenderedFiles } from '@/services/indexing/progress';
import { useAppServices } from '@/store/AppContext';
import { useServiceQuery } from '@/store/useServiceQuery';
import { useStyles } from './styles';

/** The newest thumbnails of a source. Screen readers skip it: the row below opens the same screen. */
export function SourceCover({ source, onPress }) {
  const styles = useStyles();
  const { files } = useAppServices();
  // While indexing, the cover is read only until it is full, not after every batch.
  const version =
    source.indexStatus === 'indexing'
      ? Math.min(countRenderedFiles(source), COVER_FILE_COUNT)
      : [source.fileCount, source.lastScan];
  const { data: coverFiles = [] } = useServiceQuery({
    queryKey: ['sourceCover', source.id, version],
    queryFn: () => files.getCoverFiles({ type: 'source', sourceId: source.id }, COVER_FILE_COUNT),
    placeholderData: keepPreviousData,
  });

  return (
    <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={styles.cover}>
      {Array.from({ length: COVER_FILE_COUNT }, (_, index) => (
        <Thumbnail key={index} file={coverFiles[index]} style={styles.coverCell} />
      ))}
    </Touchable>
  );
}
