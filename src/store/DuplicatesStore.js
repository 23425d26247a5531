import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import { isCancellation } from '@/core/errors';

const PREPARING = { phase: 'preparing', progress: null, fileCount: 0, groupCount: null };

/** The setup of a duplicate search and its progress, which outlive the screen. */
export class DuplicatesStore {
  chosenLevel = null;
  choicesBySourceId = new Map();
  /** `{ phase, progress, fileCount, groupCount }` while a search runs. */
  searchStatus = null;
  searchError = null;

  constructor(services, stores) {
    this.duplicates = services.duplicates;
    this.stores = stores;
    makeObservable(this, {
      chosenLevel: observableRef,
      choicesBySourceId: observable,
      searchStatus: observableRef,
      searchError: observableRef,
      isSearching: computed,
      selectedSourceIds: computed,
      setLevel: action,
      toggleSource: action,
      setSearchState: action,
    });
  }

  get level() {
    return this.chosenLevel ?? this.stores.settings.values.duplicateDefault;
  }

  get isSearching() {
    return this.searchStatus !== null;
  }

  /** Only local sources are selected at first: a drive or a share is often the backup. */
  get selectedSourceIds() {
    const { sources } = this.stores;
    return sources.sources
      .filter(({ id }) => sources.isAvailable(id))
      .filter(({ id, kind }) => this.choicesBySourceId.get(id) ?? kind === 'local')
      .map(({ id }) => id);
  }

  setLevel(level) {
    this.chosenLevel = level;
  }

  toggleSource(sourceId) {
    this.choicesBySourceId.set(sourceId, !this.selectedSourceIds.includes(sourceId));
  }

  setSearchState(searchStatus, searchError = null) {
    this.searchStatus = searchStatus;
    this.searchError = searchError;
  }

  /** Resolves with whether the search finished. A failure is left in `searchError`. */
  async startSearch() {
    if (this.isSearching) {
      return false;
    }
    this.abortController = new AbortController();
    this.setSearchState(PREPARING);
    try {
      await this.duplicates.findDuplicates({
        sourceIds: this.selectedSourceIds,
        level: this.level,
        signal: this.abortController.signal,
        onProgress: (searchStatus) => this.setSearchState(searchStatus),
      });
      this.setSearchState(null);
      return true;
    } catch (error) {
      this.setSearchState(null, isCancellation(error) ? null : error);
      return false;
    }
  }

  cancelSearch() {
    this.abortController.abort();
  }
}
