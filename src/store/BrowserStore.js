import { action, computed, makeObservable, observable, observableRef, when } from 'mobx';
import { getScopeLocation } from '@/services/browsing/scopes';
import { groupDays } from '@/services/browsing/sections';
import { DATE_SORT, isLayoutSort, RANK_SORT } from '@/services/browsing/sorts';
import { ListingLoader } from './ListingLoader';
import { SelectionStore } from './SelectionStore';

const NO_ROW_IDS = new Int32Array(0);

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
    this.loader = new ListingLoader(services, this);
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
      update: action,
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

  /** Loads the list and keeps it current until the returned function is called. */
  start() {
    return this.loader.start();
  }

  /** Starts again from the first page, or with a new layout. A failure goes to `error`. */
  load() {
    return this.loader.load();
  }

  /** Takes the loaded fields in `state`. The selection follows a new `listing`. */
  update(state) {
    Object.assign(this, state);
    if (state.listing) {
      this.selection.setRowIds(state.listing.rowIds);
    }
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
}
