import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '@/components/molecules';
import { useStyles } from './styles';

/** The window height that shows the whole form at a fontScale of 1. */
const MIN_UNSCROLLED_HEIGHT = 700;
/** The keyboard can leave less than this, and the field then needs the button's room. */
const MIN_PINNED_BODY_HEIGHT = 180;

function ScrollingForm({ submitButton, children }) {
  const styles = useStyles();
  const [isPinned, setIsPinned] = useState(true);
  return (
    <View
      style={styles.body}
      onLayout={({ nativeEvent }) =>
        setIsPinned(nativeEvent.layout.height >= MIN_PINNED_BODY_HEIGHT)
      }
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.form, styles.scrollingForm]}>
          {children}
          {!isPinned && submitButton}
        </View>
      </BottomSheetScrollView>
      {isPinned && <View style={styles.footer}>{submitButton}</View>}
    </View>
  );
}

/** A sheet whose `submitButton` stays on screen in a window that is too low for the form. */
export function FormSheet({ title, submitButton, onDismiss, children }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isScrolling = height < MIN_UNSCROLLED_HEIGHT * fontScale;
  return (
    <Sheet title={title} isFullHeight={isScrolling} onDismiss={onDismiss}>
      {isScrolling ? (
        <ScrollingForm submitButton={submitButton}>{children}</ScrollingForm>
      ) : (
        <View style={styles.form}>
          {children}
          {submitButton}
        </View>
      )}
    </Sheet>
  );
}
