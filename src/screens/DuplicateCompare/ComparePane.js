import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, StatusLabel } from '@/components/atoms';
import { useViewableUri } from '@/components/molecules/ZoomableImage/useViewableUri';
import { ZoomableImage } from '@/components/molecules/ZoomableImage/ZoomableImage';
import { joinTexts } from '@/screens/DuplicateReview/texts';
import { useMemberTexts } from '@/screens/DuplicateReview/useMemberTexts';
import { useFile } from '@/store/useFile';
import { useFormatters } from '@/translations/useFormatters';
import { useStyles } from './styles';

// Both captions have the same height, so that the pictures above them have the same scale.
const CAPTION_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

function PaneContentView({ member, file, groupState, zoom }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const [size, setSize] = useState(null);
  const { error } = useViewableUri(file, { isEnabled: file.mediaType === 'image' });
  const texts = useMemberTexts({ member, file, groupState });
  const note = joinTexts([
    texts.advantages,
    texts.reason,
    error && t('duplicates:compare.previewOnly', { reason: formatError(error) }),
  ]);

  return (
    <>
      <View style={styles.picture} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <View
          accessible
          role="img"
          aria-label={`${file.name}, ${texts.status}`}
          style={styles.frame}
        >
          {size?.height > 0 && (
            <ZoomableImage key={file.rowId} file={file} size={size} zoom={zoom} />
          )}
        </View>
        <StatusLabel title={texts.status} variant={texts.statusVariant} style={styles.status} />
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
          {`${texts.directory}/${file.name}`}
        </AppText>
        <AppText variant="caption" color="secondaryText" {...CAPTION_PROPS}>
          {joinTexts([texts.dimensions, texts.size, texts.format, texts.date])}
        </AppText>
      </View>
    </>
  );
}

const PaneContent = observer(PaneContentView);

export function ComparePane(props) {
  const styles = useStyles();
  const file = useFile(props.member.rowId);
  return (
    <View style={styles.pane}>
      {file ? <PaneContent file={file} {...props} /> : <View style={styles.picture} />}
    </View>
  );
}
