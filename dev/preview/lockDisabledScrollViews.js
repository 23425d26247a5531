function isDisabledScrollView(element) {
  // react-native-web puts the methods of a ScrollView on its element.
  const { overflowX, overflowY } = getComputedStyle(element);
  return 'getScrollResponder' in element && overflowX === 'hidden' && overflowY === 'hidden';
}

/**
 * On a phone, `scrollEnabled={false}` takes effect in the middle of a touch. Chromium decides when
 * the touch starts, and would cancel a drag selection in order to scroll. It also sends the rest of
 * a touch only to the touched element, which React replaces when a tile becomes a checkbox.
 */
export function lockDisabledScrollViews() {
  function followTouch(startEvent) {
    const { target } = startEvent;
    const elements = startEvent.composedPath().filter((entry) => entry instanceof Element);
    const controller = new AbortController();
    const options = { passive: false, signal: controller.signal };

    function preventScroll(event) {
      if (event.cancelable && elements.some(isDisabledScrollView)) {
        event.preventDefault();
      }
    }

    function endTouch(event) {
      controller.abort();
      if (!target.isConnected) {
        // The element that took its place must not get a click.
        event.preventDefault();
        const changedTouches = [...event.changedTouches];
        document.dispatchEvent(new TouchEvent('touchcancel', { changedTouches }));
      }
    }

    target.addEventListener('touchmove', preventScroll, options);
    target.addEventListener('touchend', endTouch, options);
    target.addEventListener('touchcancel', endTouch, options);
  }
  document.addEventListener('touchstart', followTouch, { passive: false, capture: true });
}
