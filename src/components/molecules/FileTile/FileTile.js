import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Thumbnail, Touchable } from '@/components/atoms';
import { useFile } from '@/store/useFile';
import { formatDuration } from '@/translations/formatters';
import { useStyles } from './styles';

const MIN_SIZE_FOR_BADGES = 56;

function FormatBadge({ file }) {
  if (file.isUndecodable) {
    return null;
  }
  // The thumbnail of an earlier read would otherwise hide the failure.
  if (file.indexState === 'failed' && file.thumbnailName) {
    return <Badge icon="image-broken-variant" />;
  }
  if (file.mediaType === 'video') {
    const duration = file.durationSec === null ? null : formatDuration(file.durationSec);
    return <Badge icon="play" title={duration} />;
  }
  const title = file.isRaw ? 'RAW' : file.isHdr && 'HDR';
  const icon = file.hasMotion && 'motion-play-outline';
  return title || icon ? <Badge icon={icon} title={title} /> : null;
}

/** Returns the translation key of what the tile shows only as an icon, or null. */
function getHintKey(file) {
  if (file?.isUndecodable) {
    return 'indexing:tile.noPreview';
  }
  return file?.hasMotion ? 'indexing:tile.motionPhoto' : null;
}

/**
 * A square grid cell. `badgeText`, such as a score, replaces the format badge. Handlers receive
 * `rowId`. While `isSelecting`, the tile is a checkbox.
 */
function FileTileView({
  rowId,
  size,
  badgeText,
  isSelecting = false,
  isSelected = false,
  onPress,
  onLongPress,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const file = useFile(rowId);
  const hintKey = getHintKey(file);
  const hasBadge = Boolean(file) && size >= MIN_SIZE_FOR_BADGES;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={file?.name}
      accessibilityHint={hintKey ? t(hintKey) : undefined}
      aria-checked={isSelecting ? isSelected : undefined}
      // The long press that selects a tile ends with the finger still on it.
      hasPressedStyle={!isSelecting}
      onPress={() => onPress(rowId)}
      onLongPress={onLongPress && (() => onLongPress(rowId))}
      style={[{ width: size, height: size }, style]}
    >
      <Thumbnail file={file} style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}>
        {hasBadge && (badgeText ? <Badge title={badgeText} /> : <FormatBadge file={file} />)}
        {isSelected && (
          <View style={styles.selectionFrame}>
            <Icon
              name="check-bold"
              size={Math.min(18, size / 3)}
              color="onAccent"
              style={styles.check}
            />
          </View>
        )}
      </Thumbnail>
    </Touchable>
  );
}

export const FileTile = memo(FileTileView);
