import { useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import uuid from 'react-native-uuid';
import { OverlayContext } from '@/components/hooks/useOverlays';
import { styles } from './styles';

/**
 * Renders dialogs and sheets above `children` in the same native window. A React Native Modal is a
 * window of its own, which would hide toasts and need another gesture root on Android.
 */
export function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);

  const context = useMemo(() => {
    function showOverlay(Component, props) {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const id = uuid.v4();
        function onClose(result) {
          setOverlays((shown) => shown.filter((overlay) => overlay.id !== id));
          resolve(result);
        }
        setOverlays((shown) => [...shown, { id, Component, props: { ...props, onClose } }]);
      });
    }
    return { showOverlay };
  }, []);

  return (
    <OverlayContext value={context}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(({ id, Component, props }, index) => (
        <KeyboardAvoidingView
          key={id}
          behavior="padding"
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={styles.layer}
        >
          <View style={styles.content}>
            <Component {...props} />
          </View>
        </KeyboardAvoidingView>
      ))}
    </OverlayContext>
  );
}
