import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * `showOverlay(Component, props)` renders a dialog or sheet above every screen, with the extra prop
 * `onClose`, and resolves with the value that the component passes to it.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
