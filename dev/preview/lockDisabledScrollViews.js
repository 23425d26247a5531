function isDisabledScrollView(element) {
  const { overflowX, overflowY } = getComputedStyle(element);
  // react-native-web puts the ScrollView methods on its element.
  return 'getScrollResponder' in element && overflowX === 'hidden' && overflowY === 'hidden';
}

/**
 * On a phone, `scrollEnabled={false}` takes effect in the middle of a touch. Chromium decides when
 * the touch starts, and would cancel a drag selection in order to scroll.
 */
export function lockDisabledScrollViews() {
  function preventScroll(event) {
    const elements = event.composedPath().filter((target) => target instanceof Element);
    if (event.cancelable && elements.some(isDisabledScrollView)) {
      event.preventDefault();
    }
  }
  document.addEventListener('touchmove', preventScroll, { passive: false });
}
