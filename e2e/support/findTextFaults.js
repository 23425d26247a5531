/**
 * Runs in the page. Lists each text that is truncated or has a word broken across lines, including
 * the texts that are scrolled out of view.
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

  return [...document.querySelectorAll('#root div[dir], #root h1')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const isTruncated =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4;
      const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
      return isTruncated && textNodes.length > 0
        ? [`truncated: ${element.textContent.slice(0, 80)}`]
        : textNodes.flatMap(findBrokenWords);
    });
}
