import { View } from 'react-native';
import { Badge, RatingBadge } from '@/components/atoms';
import { formatDuration } from '@/translations/formatters';
import { useStyles } from './styles';

const MIN_SIZE_FOR_BADGES = 56;
const MIN_SIZE_FOR_PAIR_TITLE = 88;
const PAIR_ICONS = { raw: 'image-multiple', live: 'motion-play-outline' };

/** Returns "RAW+JPG", with the extension of the pair's still, or "LIVE". */
function formatPairTitle(file) {
  const still = [file, ...file.pairedFiles].find(({ rowId }) => rowId === file.tileRowId);
  return file.pairKind === 'raw' ? `RAW+${still.ext.toUpperCase().replace('JPEG', 'JPG')}` : 'LIVE';
}

/** Returns the `{ icon, title }` that says what kind of file this is, or null for a plain photo. */
function getFormatBadge(file) {
  if (file.isUndecodable) {
    return null;
  }
  // The thumbnail of an earlier read would otherwise hide the failure.
  if (file.indexState === 'failed' && file.thumbnailName) {
    return { icon: 'image-broken-variant' };
  }
  if (file.mediaType === 'video') {
    const title = file.durationSec === null ? null : formatDuration(file.durationSec);
    return { icon: 'play', title };
  }
  const title = file.isRaw ? 'RAW' : file.isHdr && 'HDR';
  const icon = file.hasMotion && 'motion-play-outline';
  return title || icon ? { icon, title } : null;
}

function listBadges({ file, size, text, pairKind }) {
  const pairIcon = pairKind && { icon: PAIR_ICONS[pairKind] };
  if (size < MIN_SIZE_FOR_BADGES) {
    return [pairIcon];
  }
  const formatBadge = (!pairKind || file.indexState === 'failed') && getFormatBadge(file);
  if (text) {
    return [formatBadge, { ...pairIcon, title: text }];
  }
  const hasPairTitle = pairKind && size >= MIN_SIZE_FOR_PAIR_TITLE;
  return [formatBadge, hasPairTitle ? { title: formatPairTitle(file) } : pairIcon];
}

/** The rating in the top corner of a tile; `text` and the kind of file or pair in the bottom one. */
export function TileBadges({ file, size, text, pairKind }) {
  const styles = useStyles();
  const badges = listBadges({ file, size, text, pairKind }).filter(Boolean);
  return (
    <>
      <RatingBadge rating={file.tileRating} />
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge, index) => (
            <Badge key={index} style={styles.stackedBadge} {...badge} />
          ))}
        </View>
      )}
    </>
  );
}
