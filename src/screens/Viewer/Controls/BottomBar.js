import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '@/components/molecules';
import { RatingBar } from '@/screens/Ratings/RatingBar';
import { DragHandle } from './DragHandle';
import { HandleHint } from './HandleHint';
import { SlideshowControls } from './SlideshowControls';
import { MIN_REGULAR_WIDTH, useStyles } from './styles';
import { ThumbnailStrip } from './ThumbnailStrip';
import { useIsPlayable } from './useIsPlayable';
import { VideoControls } from './VideoControls';

/** A phone on its side has no height for stacked rows. */
const MAX_SINGLE_ROW_HEIGHT = 480;
/** From this width on, the rating bar fits beside the actions, in place of the strip. */
const MIN_WIDTH_FOR_INLINE_RATING = 640;

function FileActionBarView({ session, actions, hasTag }) {
  const { t } = useTranslation();
  const slot = actions.favoriteSlot;

  return (
    <ActionBar
      hasBorder={false}
      items={[
        { icon: 'share-variant', title: t('viewer:share'), onPress: actions.shareFile },
        hasTag && { icon: 'tag-outline', title: t('viewer:tag'), onPress: actions.tagFile },
        {
          icon: 'star-half-full',
          title: t('ratings:action'),
          isActive: session.isRating,
          'aria-expanded': session.isRating,
          onPress: () => session.update({ isRating: !session.isRating }),
        },
        {
          icon: slot ? 'bookmark' : 'bookmark-outline',
          title: t('viewer:favorite'),
          label: slot ? t('viewer:favoriteSlot', { slot }) : t('viewer:favorite'),
          onPress: actions.favoriteFile,
        },
        {
          icon: 'information-outline',
          title: t('viewer:info'),
          onPress: () => session.setInfoOpen(true),
        },
        { icon: 'trash-can-outline', title: t('viewer:delete'), onPress: actions.deleteFile },
      ].filter(Boolean)}
    />
  );
}

const FileActionBar = observer(FileActionBarView);

function StripRowView({ session, file, maxWidth }) {
  const styles = useStyles();
  const { isRating, isScrubbing } = session;
  return (
    <>
      {!isRating && !isScrubbing && <HandleHint key={file.rowId} file={file} />}
      <View style={styles.stripRow}>
        <ThumbnailStrip session={session} maxWidth={maxWidth} />
        <DragHandle file={file} isDeferred={isScrubbing} />
      </View>
    </>
  );
}

const StripRow = observer(StripRowView);

function BottomBarView({ session, file, actions, screenSize }) {
  const styles = useStyles();
  const isPlayable = useIsPlayable(file);
  const isSingleRow = screenSize.height < MAX_SINGLE_ROW_HEIGHT;
  if (session.slideshowState !== 'stopped') {
    return <SlideshowControls session={session} isSingleRow={isSingleRow} />;
  }

  // The strip stays mounted during a scrub, also while the current file is a video.
  const hasVideoControls = isPlayable && !session.isScrubbing;
  const isStripReplaced =
    session.isRating &&
    isSingleRow &&
    !hasVideoControls &&
    screenSize.width >= MIN_WIDTH_FOR_INLINE_RATING;
  const ratingRow = session.isRating && (
    <View style={isStripReplaced ? styles.wideRatingRow : styles.ratingRow}>
      <RatingBar rating={file.tileRating} onChange={actions.rateAndAdvance} />
    </View>
  );

  function renderPanel() {
    if (hasVideoControls) {
      return <VideoControls playback={session.playback} indexedDurationSec={file.durationSec} />;
    }
    return isStripReplaced ? (
      ratingRow
    ) : (
      <StripRow session={session} file={file} maxWidth={screenSize.width} />
    );
  }

  return (
    <View style={isSingleRow ? styles.wideBottomBar : styles.bottomBar}>
      <View style={isSingleRow && styles.widePanel}>{renderPanel()}</View>
      <View style={isSingleRow && styles.wideActions}>
        {!isStripReplaced && ratingRow}
        <FileActionBar
          session={session}
          actions={actions}
          hasTag={screenSize.width >= MIN_REGULAR_WIDTH}
        />
      </View>
    </View>
  );
}

export const BottomBar = observer(BottomBarView);
