import { useWindowDimensions } from 'react-native';
import { Badge, Touchable } from '@/components/atoms';
import { getBaseName } from '@/core/paths';
import { hasRawExtension } from '@/formats/mediaTypes';
import { useStyles } from './styles';
import { TrashThumbnail } from './TrashThumbnail';

const MIN_COLUMN_COUNT = 4;
const MIN_TILE_SIZE = 110;

export function useColumnCount() {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(useWindowDimensions().width / MIN_TILE_SIZE));
}

function FormatBadge({ file }) {
  if (file.mediaType === 'video') {
    return <Badge icon="play" />;
  }
  return hasRawExtension(file.path) && <Badge title="RAW" />;
}

/** A square cell. `badgeText` replaces the format badge. */
export function TrashTile({ file, isAvailable, label, badgeText, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label ?? getBaseName(file.path)}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <TrashThumbnail file={file} isAvailable={isAvailable}>
        {badgeText ? <Badge title={badgeText} /> : <FormatBadge file={file} />}
      </TrashThumbnail>
    </Touchable>
  );
}
