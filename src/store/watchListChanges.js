import { reaction } from 'mobx';
import { EVENTS } from '@/core/events';

/** Calls `onChange` whenever the list of `browser` may be outdated. Returns a function that stops. */
export function watchListChanges(events, browser, onChange) {
  const handlers = Object.entries({
    [EVENTS.filesChanged]: ({ sourceId, isStructural }) =>
      isStructural && browser.includesSource(sourceId) && onChange(),
    [EVENTS.tagsChanged]: () =>
      (browser.sort.key === 'tag' || browser.scope.type === 'tag') && onChange(),
    [EVENTS.sourceIndexed]: ({ sourceId }) =>
      browser.layout && browser.includesSource(sourceId) && onChange(),
    [EVENTS.sourceRemoved]: onChange,
    [EVENTS.indexCleared]: onChange,
  });
  handlers.forEach(([eventName, handler]) => events.on(eventName, handler));
  const stopReaction = reaction(() => browser.resultSet?.rowIds, onChange);
  return () => {
    handlers.forEach(([eventName, handler]) => events.off(eventName, handler));
    stopReaction();
  };
}
