import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
  when,
} from 'mobx';
import { NO_COLOR } from '@/algorithms/layout/computeLayout';
import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { getScopeLocation } from '@/services/browsing/scopes';
import { DATE_SORT, isFieldSort, isLayoutSort, RANK_SORT } from '@/services/browsing/sorts';
import { RefreshQueue } from './RefreshQueue';
import { SelectionStore } from './SelectionStore';

const INDEXING_PAUSE_MS = 1000;
const NO_ROW_IDS = new Int32Array(0);
const UNLOADED_STATE = {
  listing: null,
  layout: null,
  isIndexedSinceLayout: false,
  progress: null,
  error: null,
};

/** The files of one Browser screen: those of `scope`, or of `resultSet` when it is given. */
export class BrowserStore {
  /** Null until the first page has loaded. */
  listing = null;
  /** The strip or map as it was computed; `listing` follows later changes. */
  layout = null;
  isIndexedSinceLayout = false;
  progress = null;
  error = null;
  /** Undefined for a scope that is no directory, null for a directory that is gone. */
  directory = undefined;
  selection = new SelectionStore();
  controller = new AbortController();
  isLoading = false;
  isChangedDuringLoad = false;
  /** While a finger scrolls, pinches or selects, a refreshed list waits. */
  isInteracting = false;

  constructor(services, { scope, resultSet }) {
    this.services = services;
    this.routeScope = scope;
    this.resultSet = resultSet;
    this.location = resultSet ? null : getScopeLocation(scope);
    this.sort = this.getInitialSort();
    this.fallbackSort = isLayoutSort(this.sort) ? DATE_SORT : this.sort;
    this.refreshQueue = new RefreshQueue({
      refresh: () => this.refresh(),
      getMinPauseMs: () => (this.isIndexing() ? INDEXING_PAUSE_MS : 0),
    });
    makeObservable(this, {
      sort: observableRef,
      listing: observableRef,
      layout: observableRef,
      error: observableRef,
      directory: observableRef,
      progress: observable,
      isInteracting: observable,
      isIndexedSinceLayout: observable,
      isComplete: computed,
      isLayoutOutdated: computed,
      setSort: action,
      setInteracting: action,
      publishListing: action,
    });
  }

  get scope() {
    return this.resultSet ? { type: 'rows', rowIds: this.resultSet.rowIds } : this.routeScope;
  }

  get rowIds() {
    return this.listing?.rowIds ?? NO_ROW_IDS;
  }

  get isComplete() {
    return this.listing !== null && this.listing.rowIds.length >= this.listing.fileCount;
  }

  /** A layout is recomputed only on request, so it can lack files or the colors of some. */
  get isLayoutOutdated() {
    if (!this.layout || !this.listing) {
      return false;
    }
    // Files that had no thumbnail yet are the last of a layout.
    const lastColor = this.layout.colors[this.layout.rowIds.findLastIndex(Boolean)];
    return this.listing.unlistedCount > 0 || (this.isIndexedSinceLayout && lastColor === NO_COLOR);
  }

  getInitialSort() {
    const { sort } = this.services.settings.getSettings();
    if (this.resultSet?.isRanked) {
      return RANK_SORT;
    }
    return this.resultSet && isLayoutSort(sort) ? DATE_SORT : sort;
  }

  includesSource(sourceId) {
    return this.location === null || this.location.sourceId === sourceId;
  }

  isIndexing() {
    return this.services.sources
      .getSources()
      .some((source) => source.status === 'indexing' && this.includesSource(source.id));
  }

  /** Loads the list and keeps it current until the returned function is called. */
  start() {
    const handlers = Object.entries({
      filesChanged: ({ sourceId, isStructural }) =>
        isStructural && this.includesSource(sourceId) && this.requestRefresh(),
      tagsChanged: () =>
        (this.sort.key === 'tag' || this.scope.type === 'tag') && this.requestRefresh(),
      sourceIndexed: action(({ sourceId }) => {
        this.isIndexedSinceLayout ||= this.includesSource(sourceId);
      }),
      sourceRemoved: () => this.requestRefresh(),
      indexCleared: () => this.requestRefresh(),
    });
    handlers.forEach(([eventName, handler]) => this.services.events.on(eventName, handler));
    const stopReaction = reaction(
      () => this.resultSet?.rowIds,
      () => this.requestRefresh(),
    );
    this.load();
    return () => {
      handlers.forEach(([eventName, handler]) => this.services.events.off(eventName, handler));
      stopReaction();
      this.refreshQueue.cancel();
      this.controller.abort();
    };
  }

  setInteracting(isInteracting) {
    this.isInteracting = isInteracting;
  }

  /** Shows `sort`, and resolves once it is remembered for the next Browser. */
  async setSort(sort) {
    this.sort = sort;
    this.fallbackSort = isLayoutSort(sort) ? this.fallbackSort : sort;
    this.load();
    if (sort.key !== RANK_SORT.key) {
      await this.services.settings.updateSettings({ sort });
    }
  }

  /** Selects or deselects every file, or those of the section at `sectionIndex`. */
  async setAllSelected(isSelected, sectionIndex) {
    if (!this.isComplete) {
      await when(() => this.isComplete);
    }
    const { start = 0, count = this.rowIds.length } = this.listing.sections[sectionIndex] ?? {};
    this.selection.setRange(start, start + count, isSelected);
  }

  /** Starts again from the first page, or with a new layout. A failure goes to `error`. */
  async load() {
    this.controller.abort();
    this.controller = new AbortController();
    this.refreshQueue.cancel();
    const { signal } = this.controller;
    this.isLoading = true;
    this.isChangedDuringLoad = false;
    runInAction(() => Object.assign(this, UNLOADED_STATE));
    try {
      await this.loadPages(signal);
    } catch (error) {
      if (!signal.aborted) {
        runInAction(() => Object.assign(this, { error }));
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
    const { scope, sort } = this;
    if (isFieldSort(sort)) {
      const content = await this.addDirectory(browsing.getFirstPage(scope, sort));
      this.publishListing(content, signal);
      if (this.isComplete) {
        return;
      }
      // The read connection is serial, so the first tiles' queries are sent before that of the
      // whole list.
      await scheduler.yieldThread(signal);
    } else if (isLayoutSort(sort)) {
      const onProgress = action((progress) => Object.assign(this, { progress }));
      const layout = await layouts.getLayout({ scope, sortKey: sort.key, signal, onProgress });
      throwIfCancelled(signal);
      runInAction(() => Object.assign(this, { layout }));
    }
    this.publishListing(await this.addDirectory(this.readListing(signal)), signal);
  }

  readListing(signal) {
    const { browsing } = this.services;
    if (isFieldSort(this.sort)) {
      return browsing.getListing(this.scope, this.sort, { signal });
    }
    const cells = this.layout?.rowIds ?? this.resultSet.rowIds;
    return browsing.getArrangedListing(this.scope, cells, { signal });
  }

  async addDirectory(listingPromise) {
    const { sourceId, path } = this.location ?? {};
    const [listing, directory] = await Promise.all([
      listingPromise,
      sourceId && this.services.browsing.getDirectory(sourceId, path),
    ]);
    return { listing, directory };
  }

  publishListing({ listing, directory }, signal) {
    throwIfCancelled(signal);
    this.listing = listing;
    this.directory = directory;
    this.selection.setRowIds(listing.rowIds);
  }

  requestRefresh() {
    if (this.isLoading) {
      this.isChangedDuringLoad = true;
    } else if (this.error === null) {
      this.refreshQueue.request();
    }
  }

  async refresh() {
    const { signal } = this.controller;
    try {
      const content = await this.addDirectory(this.readListing(signal));
      await when(() => !this.isInteracting);
      this.publishListing(content, signal);
      // A layout without files has no order to preserve.
      if (this.layout && this.rowIds.length === 0 && this.isLayoutOutdated) {
        this.load();
      }
    } catch (error) {
      if (!signal.aborted) {
        this.services.events.emit(EVENTS.backgroundError, error);
      }
    }
  }
}
