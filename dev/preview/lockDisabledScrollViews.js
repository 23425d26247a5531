function isDisabledScrollView(element) {
  const { overflowY, touchAction } = getComputedStyle(element);
  return (
    overflowY === 'hidden' && touchAction === 'none' && element.scrollHeight > element.clientHeight
  );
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
