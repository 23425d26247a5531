import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Thumbnail, Touchable } from '@/components/atoms';
import { splitFileName } from '@/core/paths';
import { useFile } from '@/store/useFile';
import { useStyles } from './styles';
import { TileBadges } from './TileBadges';

/** A panorama is cropped beyond this, so that it does not shrink to a line. */
const MAX_FRAME_ASPECT = 6;

/** Returns the text for what the tile shows only as a badge or an icon, or undefined. */
function formatHint(t, file, pairKind) {
  const hints = [
    file.isUndecodable && t('indexing:tile.noPreview'),
    file.hasMotion && t('indexing:tile.motionPhoto'),
    pairKind && t(`browser:pairs.${pairKind}`),
    file.tileRating < 0 && t('browser:ratings.rejected'),
    file.tileRating > 0 && t('browser:ratings.stars', { count: file.tileRating }),
  ];
  return hints.filter(Boolean).join(', ') || undefined;
}

/** Returns the size, in a square, of the whole frame of `file`. */
function fitFrame(file) {
  const aspect = (file?.thumbnailName && file.aspect) || 1;
  const toPercentage = (ratio) => `${100 * Math.max(1 / MAX_FRAME_ASPECT, Math.min(1, ratio))}%`;
  return { width: toPercentage(aspect), height: toPercentage(1 / aspect) };
}

function TilePicture({ file, isWholeFrame }) {
  const styles = useStyles();
  const style = [
    styles.thumbnail,
    isWholeFrame && fitFrame(file),
    file?.tileRating < 0 && styles.rejected,
  ];
  return <Thumbnail file={file} style={style} />;
}

/** For a pair whose still is damaged or cannot be decoded. */
function PartnerPicture({ file, isWholeFrame }) {
  const partner = useFile(file.pairedFiles[0].rowId);
  return <TilePicture file={partner?.thumbnailName ? partner : file} isWholeFrame={isWholeFrame} />;
}

function Caption({ name, value }) {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <AppText variant="badge" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </AppText>
      <AppText
        variant="badge"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

/**
 * A grid cell for one photo, which is a pair unless `showsEachFile`. With `captionHeight` it shows
 * the whole frame above the name and `formatValue(file)`; otherwise that value is a badge on a
 * square, as is `badgeText`. Handlers receive `rowId`. While `isSelecting`, it is a checkbox.
 */
function FileTileView({
  rowId,
  size,
  captionHeight = 0,
  formatValue,
  badgeText,
  showsEachFile = false,
  isSelecting = false,
  isSelected = false,
  onPress,
  onLongPress,
  style,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const file = useFile(rowId);
  const hasCaption = captionHeight > 0;
  const pairKind = showsEachFile ? null : file?.pairKind;
  const lacksPicture =
    file?.isUndecodable || (file?.indexState === 'failed' && !file.thumbnailName);
  const Picture = pairKind && lacksPicture ? PartnerPicture : TilePicture;
  const value = badgeText ?? (file && formatValue?.(file));
  const badges = file && (
    <TileBadges file={file} size={size} text={!hasCaption && value} pairKind={pairKind} />
  );

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={file?.name}
      accessibilityHint={file ? formatHint(t, file, pairKind) : undefined}
      aria-checked={isSelecting ? isSelected : undefined}
      // The long press that selects a tile ends with the finger still on it.
      hasPressedStyle={!isSelecting}
      onPress={() => onPress(rowId)}
      onLongPress={onLongPress && (() => onLongPress(rowId))}
      style={[{ width: size, height: size + captionHeight, paddingBottom: captionHeight }, style]}
    >
      <View style={[styles.square, hasCaption && styles.mount, isSelected && styles.selected]}>
        <Picture file={file} isWholeFrame={hasCaption} />
        {isSelected ? (
          <View style={styles.selectionFrame}>
            {badges}
            <Icon
              name="check-bold"
              size={Math.min(18, size / 3)}
              color="onAccent"
              style={styles.check}
            />
          </View>
        ) : (
          badges
        )}
      </View>
      {hasCaption && file && (
        <Caption name={showsEachFile ? file.name : splitFileName(file.name).stem} value={value} />
      )}
    </Touchable>
  );
}

export const FileTile = memo(FileTileView);
