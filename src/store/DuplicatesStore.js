import { action, computed, makeObservable, observableRef } from 'mobx';
import { isCancellation } from '@/core/errors';
import { EVENTS } from '@/core/events';

const PREPARING = { phase: 'preparing', progress: null, fileCount: 0, groupCount: null };
const STARTING_COMPARISON = { comparedCount: 0, totalCount: null };

/** The setup of a duplicate search and its progress, which outlive the screen. */
export class DuplicatesStore {
  chosenLevel = null;
  /** Whether each source is ticked, by id, once the user has changed the stored choices. */
  sourceChoices = null;
  /** `{ phase, progress, fileCount, groupCount }` while a search runs. */
  searchStatus = null;
  searchError = null;
  /** `{ comparedCount, totalCount }` while the queued members of the last search are compared. */
  comparisonStatus = null;

  constructor(services, stores) {
    this.duplicates = services.duplicates;
    this.events = services.events;
    this.stores = stores;
    makeObservable(this, {
      chosenLevel: observableRef,
      sourceChoices: observableRef,
      searchStatus: observableRef,
      searchError: observableRef,
      comparisonStatus: observableRef,
      isSearching: computed,
      isComparing: computed,
      selectedSourceIds: computed,
      setLevel: action,
      toggleSource: action,
      setSearchState: action,
      setComparisonStatus: action,
    });
    this.events.on(EVENTS.indexCleared, () => this.stopComparison());
  }

  get level() {
    return this.chosenLevel ?? this.stores.settings.values.duplicateDefault;
  }

  get isSearching() {
    return this.searchStatus !== null;
  }

  get isComparing() {
    return this.comparisonStatus !== null;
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

  setComparisonStatus(comparisonStatus) {
    this.comparisonStatus = comparisonStatus;
  }

  /** Resolves once the groups are stored. Their pixel comparisons go on after that. */
  async findGroups(options) {
    this.stopComparison();
    await this.duplicates.findGroups(options);
    this.startComparison();
  }

  /** Resolves with whether the groups are stored. A failure is left in `searchError`. */
  async startSearch() {
    if (this.isSearching) {
      return false;
    }
    this.abortController = new AbortController();
    this.setSearchState(PREPARING);
    try {
      await this.findGroups({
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

  /** Never rejects. After a failure the remaining members stay queued. */
  async startComparison() {
    this.stopComparison();
    this.comparisonController = new AbortController();
    const { signal } = this.comparisonController;
    // A stopped job can end after the next one has started.
    const setStatus = (status) => !signal.aborted && this.setComparisonStatus(status);
    setStatus(STARTING_COMPARISON);
    try {
      await this.duplicates.compareQueuedMembers({ signal, onProgress: setStatus });
    } catch (error) {
      if (!signal.aborted) {
        this.events.emit(EVENTS.backgroundError, error);
      }
    }
    // Until the queries have the last results, the files in them would read as stopped.
    await this.stores.queryClient.refetchQueries(
      { queryKey: ['duplicates'], fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    setStatus(null);
  }

  stopComparison() {
    this.comparisonController?.abort();
    this.setComparisonStatus(null);
  }
}
