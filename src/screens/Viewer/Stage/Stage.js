import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { FilePager } from './FilePager';
import { Slideshow } from './Slideshow';
import { styles } from './styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

/** The pages or the slideshow. A screen reader sees one adjustable element that turns the pages. */
function StageView({ session, file, motion, isHdr }) {
  const { t } = useTranslation();
  const { index, rowIds, slideshowState } = session;
  const Content = slideshowState === 'stopped' ? FilePager : Slideshow;

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') {
      session.suspendPlayback();
      session.update({ areControlsShown: true });
    } else {
      session.selectIndex(index + (actionName === 'increment' ? 1 : -1));
    }
  }

  return (
    <GestureDetector gesture={motion.swipeGesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={file.name}
        aria-valuetext={t('viewer:position', { position: index + 1, total: rowIds.length })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.fill}
      >
        <Animated.View aria-hidden testID="viewer-stage" style={[styles.clip, motion.clipStyle]}>
          <Animated.View style={[styles.fill, motion.contentStyle]}>
            <Content session={session} size={motion.screenSize} isHdr={isHdr} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export const Stage = observer(StageView);
