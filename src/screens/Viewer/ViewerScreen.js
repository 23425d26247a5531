import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { AppState, StatusBar, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBackHandler } from '@/components/hooks';
import { useAppServices, useAppStores } from '@/store/AppContext';
import { ThemeProvider } from '@/theme';
import { ViewerControls } from './Controls/ViewerControls';
import { InfoSheet } from './InfoSheet/InfoSheet';
import { Stage } from './Stage/Stage';
import { useStageMotion } from './Stage/useStageMotion';
import { useStyles } from './styles';
import { useHdrDisplay, useKeepAwake } from './useDisplayModes';
import { useShownFile } from './useShownFile';

function useSession(sessionId) {
  const { viewer } = useAppStores();
  const [session] = useState(() => viewer.getSession(sessionId));
  useEffect(() => session.start(), [session]);
  useEffect(() => () => viewer.removeSession(sessionId), [viewer, sessionId]);
  return session;
}

/** Returns the current file. While that loads it returns the one before, so that the bars stay mounted. */
function useCurrentFile(session) {
  const { indexing } = useAppServices();
  const { currentRowId } = session;
  const file = useShownFile(session, currentRowId);
  const [lastFile, setLastFile] = useState(file);
  if (file && file !== lastFile) {
    setLastFile(file);
  }

  useEffect(() => {
    if (file === null) {
      session.dropFile(currentRowId);
    } else if (file?.indexState === 'pending') {
      indexing.prioritizeFiles([currentRowId]);
    }
  }, [indexing, session, file, currentRowId]);

  return file ?? lastFile;
}

function useSuspensionOnLeave(session, isFocused) {
  useEffect(() => {
    session.setInForeground(isFocused);
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setInForeground(isFocused && appState === 'active'),
    );
    return () => subscription.remove();
  }, [session, isFocused]);
}

function Backdrop({ style }) {
  return <Animated.View style={[useStyles().backdrop, style]} />;
}

function ViewerScreenView({ navigation, route }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const session = useSession(route.params.sessionId);
  const file = useCurrentFile(session);
  const motion = useStageMotion({ session, file, onClosed: navigation.goBack });
  const hdr = useHdrDisplay(isFocused && Boolean(file?.isHdr) && file.mediaType === 'image');
  const { areControlsShown, isInfoOpen, isClosing, slideshowState, playback } = session;
  const isEmpty = session.rowIds.length === 0;
  const { closeViewer } = motion;

  useKeepAwake(route.key, slideshowState === 'playing' || playback.isPlaying);
  useSuspensionOnLeave(session, isFocused);

  useEffect(() => {
    if (isEmpty && isFocused) {
      closeViewer();
    }
  }, [isEmpty, isFocused, closeViewer]);

  function goBack() {
    if (isInfoOpen) {
      session.setInfoOpen(false);
    } else if (slideshowState === 'stopped') {
      closeViewer();
    } else {
      session.setSlideshowState('stopped');
    }
  }
  useBackHandler(goBack, isFocused);

  return (
    <View testID="viewer-screen" style={styles.screen} onAccessibilityEscape={goBack}>
      {isFocused && !isClosing && (
        <StatusBar animated barStyle="light-content" hidden={!areControlsShown && !isInfoOpen} />
      )}
      <ThemeProvider themeName="viewer">
        <Backdrop style={motion.backdropStyle} />
        {file && !isEmpty && (
          <>
            <Stage session={session} file={file} motion={motion} isHdr={hdr.isEnabled} />
            <ViewerControls
              session={session}
              file={file}
              motion={motion}
              hdr={hdr}
              onBack={goBack}
            />
          </>
        )}
      </ThemeProvider>
      {isInfoOpen && !isEmpty && (
        <InfoSheet file={file} onDismiss={() => session.setInfoOpen(false)} />
      )}
    </View>
  );
}

export const ViewerScreen = observer(ViewerScreenView);
