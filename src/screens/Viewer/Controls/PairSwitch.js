import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/atoms';
import { listPairFiles } from './listPairFiles';
import { useStyles } from './styles';

/** Shows the other file of a RAW+JPEG pair or Live Photo on the current page. */
export function PairSwitch({ session, file }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (file.pairKind === null || session.showsEachFile) {
    return null;
  }

  const options = listPairFiles(file).map(({ rowId, name, ext, mediaType }) => ({
    value: rowId,
    title: mediaType === 'video' ? t('viewer:live') : ext,
    label: name,
  }));
  return (
    <SegmentedControl
      label={t('viewer:shownFile')}
      options={options}
      value={file.rowId}
      onChange={(rowId) => session.showPairedFile(rowId)}
      style={styles.pairSwitch}
    />
  );
}
