/**
 * Runs in the page. Lists each text that is truncated, crosses a side of the screen or has a word
 * broken across lines, including the texts that are scrolled out of view.
 */
export function findTextFaults() {
  function findBrokenWords(node) {
    const range = document.createRange();
    const words = [...node.data.matchAll(/\p{L}{2,}/gu)].filter(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
    return words.map(([word]) => `broken word: ${word}`);
  }

  function isInHorizontalScroller(element) {
    const parent = element.parentElement;
    return (
      parent && (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent))
    );
  }

  function findFaults(element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    const text = (element.value ?? element.textContent).slice(0, 80);
    const { left, right } = element.getBoundingClientRect();
    const crossesEdge = [0, window.innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
    if (crossesEdge && !isInHorizontalScroller(element)) {
      return [`off screen: ${text}`];
    }
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    return isTruncated && textNodes.length > 0
      ? [`truncated: ${text}`]
      : textNodes.flatMap(findBrokenWords);
  }

  return [...document.querySelectorAll('#root div[dir], #root h1, #root input')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(findFaults);
}
