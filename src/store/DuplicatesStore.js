import { action, computed, makeObservable, observableRef } from 'mobx';
import { isCancellation } from '@/core/errors';

const PREPARING = { phase: 'preparing', progress: null, fileCount: 0, groupCount: null };

/** The setup of a duplicate search and its progress, which outlive the screen. */
export class DuplicatesStore {
  chosenLevel = null;
  /** Whether each source is ticked, by id, once the user has changed the stored choices. */
  sourceChoices = null;
  /** `{ phase, progress, fileCount, groupCount }` while a search runs. */
  searchStatus = null;
  searchError = null;

  constructor(services, stores) {
    this.duplicates = services.duplicates;
    this.stores = stores;
    makeObservable(this, {
      chosenLevel: observableRef,
      sourceChoices: observableRef,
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
    const choices = this.getSourceChoices();
    return sources.sources
      .filter(({ id }) => sources.isAvailable(id))
      .filter(({ id, kind }) => choices[id] ?? kind === 'local')
      .map(({ id }) => id);
  }

  setLevel(level) {
    this.chosenLevel = level;
  }

  getSourceChoices() {
    return this.sourceChoices ?? this.stores.settings.values.duplicateSourceChoices;
  }

  /** Applies at once, and resolves when the choice is stored for later launches. */
  toggleSource(sourceId) {
    const isSelected = this.selectedSourceIds.includes(sourceId);
    this.sourceChoices = { ...this.getSourceChoices(), [sourceId]: !isSelected };
    return this.stores.settings.updateSettings({ duplicateSourceChoices: this.sourceChoices });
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
