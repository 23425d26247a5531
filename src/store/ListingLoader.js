import { when } from 'mobx';
import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { getUnarrangedRowIds, reverseStrip } from '@/services/browsing/layoutCells';
import { isFieldSort, isLayoutSort, isReversedStrip } from '@/services/browsing/sorts';
import { readListing } from './readListing';
import { RefreshQueue } from './RefreshQueue';
import { watchListChanges } from './watchListChanges';

const INDEXING_PAUSE_MS = 1000;
const UNLOADED_STATE = {
  listing: null,
  layout: null,
  hasNewFeatures: false,
  progress: null,
  error: null,
};

/** Loads and refreshes the list of the BrowserStore `browser`, and writes it with `browser.update`. */
export class ListingLoader {
  controller = new AbortController();
  isLoading = false;
  isChangedDuringLoad = false;

  constructor(services, browser) {
    this.services = services;
    this.browser = browser;
    this.refreshQueue = new RefreshQueue({
      refresh: () => this.refresh(),
      getMinPauseMs: () => (this.isIndexing() ? INDEXING_PAUSE_MS : 0),
    });
  }

  isIndexing() {
    return this.services.sources
      .getSources()
      .some((source) => source.status === 'indexing' && this.browser.includesSource(source.id));
  }

  /** Loads the list and keeps it current until the returned function is called. */
  start() {
    const { events } = this.services;
    const stopWatching = watchListChanges(events, this.browser, () => this.requestRefresh());
    this.load();
    return () => {
      stopWatching();
      this.cancel();
    };
  }

  cancel() {
    this.refreshQueue.cancel();
    this.controller.abort();
  }

  /** Starts again from the first page, or with a new layout. A failure goes to `browser.error`. */
  async load() {
    this.cancel();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.isLoading = true;
    this.isChangedDuringLoad = false;
    this.browser.update(UNLOADED_STATE);
    try {
      await this.loadPages(signal);
      await this.loadRatingCounts(signal);
    } catch (error) {
      if (!signal.aborted) {
        this.browser.update({ error });
      }
    }
    if (!signal.aborted) {
      this.isLoading = false;
      if (this.isChangedDuringLoad) {
        this.requestRefresh();
      }
    }
  }

  async loadPages(signal) {
    const { browsing, layouts, scheduler } = this.services;
    const { scope, sort } = this.browser;
    if (isFieldSort(sort)) {
      this.publishState(await this.addDirectory(browsing.getFirstPage(scope, sort)), signal);
      if (this.browser.isComplete) {
        return;
      }
      // The read connection is serial, so the first tiles' queries are sent before that of the
      // whole list.
      await scheduler.yieldThread(signal);
    } else if (isLayoutSort(sort)) {
      const onProgress = (progress) => this.browser.update({ progress });
      const layout = await layouts.getLayout({ scope, sortKey: sort.key, signal, onProgress });
      this.publishState({ layout: isReversedStrip(sort) ? reverseStrip(layout) : layout }, signal);
    }
    this.publishState(await this.addDirectory(readListing(browsing, this.browser, signal)), signal);
  }

  /** A rated set has no filter, and so needs no counts. */
  async loadRatingCounts(signal) {
    const { unfilteredScope } = this.browser;
    if (!unfilteredScope.rating) {
      const ratingCounts = await this.services.browsing.countRatings(unfilteredScope);
      await when(() => !this.browser.isInteracting);
      this.publishState({ ratingCounts }, signal);
    }
  }

  async addDirectory(listingPromise) {
    const { sourceId, path } = this.browser.location ?? {};
    const [listing, directory] = await Promise.all([
      listingPromise,
      sourceId && this.services.browsing.getDirectory(sourceId, path),
    ]);
    return { listing, directory };
  }

  publishState(state, signal) {
    throwIfCancelled(signal);
    this.browser.update(state);
  }

  requestRefresh() {
    if (this.isLoading) {
      this.isChangedDuringLoad = true;
    } else if (this.browser.error === null) {
      this.refreshQueue.request();
    }
  }

  async refresh() {
    const { browser } = this;
    const { browsing, events } = this.services;
    const { signal } = this.controller;
    try {
      const content = await this.addDirectory(readListing(browsing, browser, signal));
      const hasNewFeatures =
        browser.layout !== null &&
        (await browsing.hasFeatures(getUnarrangedRowIds(browser.layout)));
      await when(() => !browser.isInteracting);
      this.publishState({ ...content, hasNewFeatures }, signal);
      await this.loadRatingCounts(signal);
      // A layout without files has no order to preserve.
      if (browser.rowIds.length === 0 && browser.isLayoutOutdated) {
        this.load();
      }
    } catch (error) {
      if (!signal.aborted) {
        events.emit(EVENTS.backgroundError, error);
      }
    }
  }
}
