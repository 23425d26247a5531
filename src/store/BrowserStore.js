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
import { throwIfCancelled } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { getUnarrangedRowIds, reverseStrip } from '@/services/browsing/layoutCells';
import { getScopeLocation } from '@/services/browsing/scopes';
import { groupDays, locateSections } from '@/services/browsing/sections';
import {
  DATE_SORT,
  isFieldSort,
  isLayoutSort,
  isReversedStrip,
  RANK_SORT,
} from '@/services/browsing/sorts';
import { RefreshQueue } from './RefreshQueue';
import { SelectionStore } from './SelectionStore';

const INDEXING_PAUSE_MS = 1000;
const NO_ROW_IDS = new Int32Array(0);
const UNLOADED_STATE = {
  listing: null,
  layout: null,
  hasNewFeatures: false,
  progress: null,
  error: null,
};

/** The files of one Browser screen: those of `scope`, or of `resultSet` when it is given. */
export class BrowserStore {
  /** Null until the first page has loaded. */
  listing = null;
  /** The strip or map as it was computed; `listing` follows later changes. */
  layout = null;
  /** A file that `layout` could not arrange has been indexed since. */
  hasNewFeatures = false;
  /** The `rating` that the user added to the scope, or null. */
  ratingFilter = null;
  ratingCounts = new Map();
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
  isScrollingDown = false;

  constructor(services, { scope, resultSet, sort }) {
    this.services = services;
    this.routeScope = scope;
    this.resultSet = resultSet;
    this.location = resultSet ? null : getScopeLocation(scope);
    this.showsEachFile = Boolean(scope?.showsEachFile);
    this.sort = sort ?? this.getInitialSort();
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
      isScrollingDown: observable,
      hasNewFeatures: observable,
      ratingFilter: observableRef,
      ratingCounts: observableRef,
      isComplete: computed,
      isLayoutOutdated: computed,
      setSort: action,
      setRatingFilter: action,
      setInteracting: action,
      setScrollingDown: action,
      publishListing: action,
    });
  }

  get unfilteredScope() {
    return this.resultSet ? { type: 'rows', rowIds: this.resultSet.rowIds } : this.routeScope;
  }

  get scope() {
    const { unfilteredScope, ratingFilter } = this;
    return ratingFilter ? { ...unfilteredScope, rating: ratingFilter } : unfilteredScope;
  }

  get rowIds() {
    return this.listing?.rowIds ?? NO_ROW_IDS;
  }

  get isComplete() {
    return this.listing?.isComplete ?? false;
  }

  /** A layout is recomputed only on request, so it can lack files or the colors of some. */
  get isLayoutOutdated() {
    return this.layout !== null && (this.listing?.unlistedCount > 0 || this.hasNewFeatures);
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
      [EVENTS.filesChanged]: ({ sourceId, isStructural }) =>
        isStructural && this.includesSource(sourceId) && this.requestRefresh(),
      [EVENTS.tagsChanged]: () =>
        (this.sort.key === 'tag' || this.scope.type === 'tag') && this.requestRefresh(),
      [EVENTS.sourceIndexed]: ({ sourceId }) =>
        this.layout && this.includesSource(sourceId) && this.requestRefresh(),
      [EVENTS.sourceRemoved]: () => this.requestRefresh(),
      [EVENTS.indexCleared]: () => this.requestRefresh(),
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
    this.isScrollingDown &&= isInteracting;
  }

  setScrollingDown(isScrollingDown) {
    this.isScrollingDown = isScrollingDown;
  }

  setRatingFilter(ratingFilter) {
    this.ratingFilter = ratingFilter;
    this.load();
  }

  /** Returns the sections of `listing` as the grid shows them. A date header spans `dateUnit`. */
  getSections(listing, dateUnit) {
    return this.sort.key === 'date' ? groupDays(listing.sections, dateUnit) : listing.sections;
  }

  /** Resolves with the row ids of the selected files, both files of each pair. */
  getSelectedFileRowIds() {
    return this.services.browsing.getFileRowIds(this.scope, this.selection.getSelectedRowIds());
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

  /** Selects or deselects every tile, or those of the section `{ key, dateUnit }`. */
  async setAllSelected(isSelected, section) {
    if (!this.isComplete) {
      await when(() => this.isComplete);
    }
    const range = section
      ? this.getSections(this.listing, section.dateUnit).find(({ key }) => key === section.key)
      : { start: 0, count: this.rowIds.length };
    if (range) {
      this.selection.setRange(range.start, range.start + range.count, isSelected);
    }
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
      await this.loadRatingCounts(signal);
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
      runInAction(() => {
        this.layout = isReversedStrip(sort) ? reverseStrip(layout) : layout;
      });
    }
    this.publishListing(await this.addDirectory(this.readListing(signal)), signal);
  }

  /** A rated set has no filter, and so needs no counts. */
  async loadRatingCounts(signal) {
    if (!this.unfilteredScope.rating) {
      const ratingCounts = await this.services.browsing.countRatings(this.unfilteredScope);
      await when(() => !this.isInteracting);
      throwIfCancelled(signal);
      runInAction(() => Object.assign(this, { ratingCounts }));
    }
  }

  async readListing(signal) {
    const { browsing } = this.services;
    if (isFieldSort(this.sort)) {
      return browsing.getListing(this.scope, this.sort, { signal });
    }
    if (this.layout) {
      return browsing.getArrangedListing(this.scope, this.layout.rowIds, { signal });
    }
    const { rowIds, sections } = this.resultSet;
    const listing = await browsing.getArrangedListing(this.scope, rowIds, { signal });
    return { ...listing, sections: locateSections({ rowIds, sections }, listing.rowIds) };
  }

  async addDirectory(listingPromise) {
    const { sourceId, path } = this.location ?? {};
    const [listing, directory] = await Promise.all([
      listingPromise,
      sourceId && this.services.browsing.getDirectory(sourceId, path),
    ]);
    return { listing, directory };
  }

  publishListing({ listing, directory, hasNewFeatures = false }, signal) {
    throwIfCancelled(signal);
    Object.assign(this, { listing, directory, hasNewFeatures });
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
      const hasNewFeatures =
        this.layout !== null &&
        (await this.services.browsing.hasFeatures(getUnarrangedRowIds(this.layout)));
      await when(() => !this.isInteracting);
      this.publishListing({ ...content, hasNewFeatures }, signal);
      await this.loadRatingCounts(signal);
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
