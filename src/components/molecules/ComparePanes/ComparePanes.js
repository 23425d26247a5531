import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, StatusLabel } from '@/components/atoms';
import { useViewableUri } from '@/store/queries/useViewableUri';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { useZoom } from '../ZoomableImage/useZoom';
import { ZoomableImage } from '../ZoomableImage/ZoomableImage';
import { useStyles } from './styles';

// Both captions have the same height, so that the pictures above them have the same scale.
const CAPTION_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

function PaneContentView({ file, getPaneDetails, zoom }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const [size, setSize] = useState(null);
  const { error } = useViewableUri(file, { isEnabled: file.mediaType === 'image' });
  const { title, details, status, statusVariant, notes = [], footer } = getPaneDetails(file);
  const errorNote = error && t('duplicates:compare.previewOnly', { reason: formatError(error) });
  const note = [...notes, errorNote].filter(Boolean).join(' · ');

  return (
    <>
      <View style={styles.picture} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <View
          accessible
          role="img"
          aria-label={status ? `${file.name}, ${status}` : file.name}
          style={styles.frame}
        >
          {size?.height > 0 && (
            <ZoomableImage key={file.rowId} file={file} size={size} zoom={zoom} />
          )}
        </View>
        {status && <StatusLabel title={status} variant={statusVariant} style={styles.status} />}
        {note !== '' && (
          <AppText
            variant="captionStrong"
            color="onBadge"
            maxFontSizeMultiplier={1.4}
            style={styles.note}
          >
            {note}
          </AppText>
        )}
      </View>
      <View accessible style={styles.caption}>
        <AppText variant="captionStrong" ellipsizeMode="head" {...CAPTION_PROPS}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" {...CAPTION_PROPS}>
          {details}
        </AppText>
      </View>
      {footer}
    </>
  );
}

const PaneContent = observer(PaneContentView);

function Pane({ rowId, ...contentProps }) {
  const styles = useStyles();
  const file = useFile(rowId);
  return (
    <View style={styles.pane}>
      {file ? <PaneContent file={file} {...contentProps} /> : <View style={styles.picture} />}
    </View>
  );
}

/**
 * Shows the two files of `rowIds` with one zoom. `getPaneDetails(file)` returns the `title` and
 * `details` of a caption, and optionally a `status` with its `statusVariant`, `notes` that lie on the
 * picture, and a `footer` element.
 */
export function ComparePanes({ rowIds, getPaneDetails }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const zoom = useZoom();
  return (
    <View style={[styles.panes, width > height && styles.panesSideBySide]}>
      {rowIds.map((rowId, index) => (
        <Pane key={index} rowId={rowId} getPaneDetails={getPaneDetails} zoom={zoom} />
      ))}
    </View>
  );
}
