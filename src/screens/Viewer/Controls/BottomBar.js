import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { DragHandle } from './DragHandle';
import { SlideshowControls } from './SlideshowControls';
import { useStyles } from './styles';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoControls } from './VideoControls';

/** A phone on its side has no height for stacked rows. */
const MAX_SINGLE_ROW_HEIGHT = 480;

function FileActionBarView({ session, file, actions }) {
  const { t } = useTranslation();
  const slot = useAppStores().favorites.findSlot(file);

  return (
    <ActionBar
      hasBorder={false}
      items={[
        { icon: 'share-variant', title: t('viewer:share'), onPress: actions.shareFile },
        {
          icon: slot ? 'star' : 'star-outline',
          title: t('viewer:favorite'),
          label: slot ? t('viewer:favoriteSlot', { slot }) : t('viewer:favorite'),
          isActive: slot !== null,
          onPress: actions.favoriteFile,
        },
        {
          icon: 'play-box-outline',
          title: t('viewer:slideshow.title'),
          isDisabled: session.rowIds.length < 2,
          onPress: () => session.setSlideshowState('playing'),
        },
        {
          icon: 'information-outline',
          title: t('viewer:info'),
          onPress: () => session.update({ isInfoOpen: true }),
        },
        { icon: 'trash-can-outline', title: t('viewer:delete'), onPress: actions.deleteFile },
      ]}
    />
  );
}

const FileActionBar = observer(FileActionBarView);

function BottomBarView({ session, file, actions, screenSize }) {
  const styles = useStyles();
  if (session.slideshowState !== 'stopped') {
    return (
      <View style={styles.bottomBar}>
        <SlideshowControls session={session} />
      </View>
    );
  }

  const isSingleRow = screenSize.height < MAX_SINGLE_ROW_HEIGHT;
  // The strip stays mounted during a scrub, also while the current file is a video.
  const hasVideoControls = file.mediaType === 'video' && !session.isScrubbing;
  return (
    <View style={isSingleRow ? styles.wideBottomBar : styles.bottomBar}>
      <View style={isSingleRow && styles.widePanel}>
        {hasVideoControls ? (
          <VideoControls playback={session.playback} indexedDurationSec={file.durationSec} />
        ) : (
          <View style={styles.stripRow}>
            <ThumbnailStrip session={session} maxWidth={screenSize.width} />
            <DragHandle file={file} isDeferred={session.isScrubbing} />
          </View>
        )}
      </View>
      <View style={isSingleRow && styles.wideActions}>
        <FileActionBar session={session} file={file} actions={actions} />
      </View>
    </View>
  );
}

export const BottomBar = observer(BottomBarView);
